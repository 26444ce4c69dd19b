export interface Choice<Value extends string = string> {
  value: Value;
  label: string;
}

interface QuestionDefinition<Value extends string> {
  message: string;
  /** Undefined when the answer is a day. */
  choices?: readonly Choice<Value>[];
  /** Applies until the user answers. A question without one blocks the import. */
  defaultAnswer?: Value;
}

/** An ambiguity in the file. It is asked once, however many rows depend on it. */
export interface ImportQuestion<Value extends string = string> extends QuestionDefinition<Value> {
  id: string;
  answer: Value | undefined;
}

/** The user's answers and column choices, by id. */
export type Answers = Readonly<Record<string, string | undefined>>;

/** Collects the questions that one pass over a sheet raises. */
export class QuestionCollector {
  private readonly questionsById = new Map<string, ImportQuestion>();

  constructor(readonly answers: Answers) {}

  /** Registers the question on its first use. Returns undefined while it is unanswered. */
  getAnswer<Value extends string>(
    id: string,
    defineQuestion: () => QuestionDefinition<Value>,
  ): Value | undefined {
    let question = this.questionsById.get(id);
    if (!question) {
      const definition = defineQuestion();
      question = { id, ...definition, answer: this.answers[id] ?? definition.defaultAnswer };
      this.questionsById.set(id, question);
    }
    return question.answer as Value | undefined;
  }

  listQuestions(): ImportQuestion[] {
    return [...this.questionsById.values()];
  }

  hasUnanswered(): boolean {
    return this.listQuestions().some(({ answer }) => answer === undefined);
  }
}

export function createChoices<Value extends string>(labels: Record<Value, string>): Choice<Value>[] {
  return (Object.keys(labels) as Value[]).map((value) => ({ value, label: labels[value] }));
}
