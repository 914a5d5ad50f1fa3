import { getQuestionPath } from '@upwell/contract';
import { renderApp } from '../support';
import { enterText, pressButton, pressControl } from '../support/userActions';

export function openForm(device) {
  return renderApp(device, { path: 'ask' });
}

export async function openAudienceStep(device, title = 'What slows us down?') {
  const view = await openForm(device);
  await enterText('Your question', title);
  await pressButton('Continue');
  return view;
}

export async function openPicker(device) {
  const view = await openAudienceStep(device);
  await pressControl('tab', 'Teams and people');
  return view;
}

export async function chooseMember(member) {
  await enterText('Search teams and people', member.email);
  await pressControl('checkbox', member.email);
}

export async function openMenu(device, question) {
  await renderApp(device, { path: getQuestionPath(question.id) });
  await pressButton('Question actions');
}

export async function openEditForm(device, question) {
  await openMenu(device, question);
  await pressButton('Edit question');
}

export const listOwnQuestions = member => member.listQuestions({ tab: 'mine' }).items;
