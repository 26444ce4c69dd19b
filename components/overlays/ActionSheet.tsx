import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Action } from '../controls/Touchable';
import { ListLine } from '../display/ListLine';
import { Sheet } from './Sheet';

/** One line of an `ActionSheet`. */
export interface MenuAction extends Action {
  detail?: string;
  danger?: boolean;
}

interface Props {
  visible: boolean;
  title: string;
  actions: readonly (MenuAction | false | null | undefined)[];
  onClose: () => void;
}

/** The "⋮" menu. It closes itself before running the chosen action, and skips empty entries. */
export function ActionSheet({ actions, ...sheet }: Props): ReactNode {
  function choose({ onPress }: MenuAction): void {
    sheet.onClose();
    onPress();
  }
  return (
    <Sheet {...sheet}>
      <View>
        {actions.map(
          (action) =>
            action && (
              <ListLine
                key={action.label}
                title={action.label}
                detail={action.detail}
                icon={action.icon}
                alert={action.danger}
                onPress={() => choose(action)}
              />
            ),
        )}
      </View>
    </Sheet>
  );
}
