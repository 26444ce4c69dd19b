import { FieldApi, FormApi } from '@tanstack/react-form';
import { expect, test, vi } from 'vitest';
import { CLEARING_PROBLEMS, showProblems } from './showProblems';

function openForm() {
  const onSubmit = vi.fn();
  const form = new FormApi({ ...CLEARING_PROBLEMS, defaultValues: { tag: '', name: '' }, onSubmit });
  const tag = new FieldApi({ form, name: 'tag' });
  const name = new FieldApi({ form, name: 'name' });
  tag.mount();
  return { form, tag, name, hideName: name.mount(), onSubmit };
}

test('an edit clears the problem of its own field only', () => {
  const { form, tag, name } = openForm();
  expect(showProblems(form, { tag: 'Taken', name: 'Too long' })).toEqual([]);
  expect(tag.state.meta.errors).toEqual([{ message: 'Taken' }]);
  tag.handleChange('A13');
  expect(tag.state.meta.errors).toEqual([]);
  expect(name.state.meta.errors).toEqual([{ message: 'Too long' }]);
});

test('a problem left standing does not block the next submit', async () => {
  const { form, onSubmit } = openForm();
  showProblems(form, { tag: 'Enter a tag or a name' });
  await form.handleSubmit();
  expect(onSubmit).toHaveBeenCalledOnce();
});

test('problems with no field on screen are handed back', () => {
  const { form, hideName } = openForm();
  hideName();
  expect(showProblems(form, { name: 'Too long', herd: 'Full' })).toEqual(['Too long', 'Full']);
});
