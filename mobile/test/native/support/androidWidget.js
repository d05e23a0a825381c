import { act } from '@testing-library/react-native';
import { AppRegistry } from 'react-native';
import { newId } from '../../../src/db/edits';
import { launcher } from './launcher';
import { settle } from './phone';

const register = jest.spyOn(AppRegistry, 'registerHeadlessTask');
require('../../../index');
const runTask = register.mock.lastCall[1]();

const flatten = (node) => [node, ...(node.children ?? []).flatMap(flatten)];
export const parts = (widgetName) => flatten(launcher[widgetName].dark);
export const words = (widgetName) => parts(widgetName).flatMap(({ props }) => props.text ?? []);

/** Runs the widget's task, and resolves when it tells Android that it is done. */
export const startTask = (widgetAction, widgetName, click) =>
  runTask({ widgetAction, widgetName, widgetId: 1, ...click });

export async function send(...task) {
  await act(() => startTask(...task));
  await settle();
}

/** What the patched library makes of a touch on a button. */
export function clickOn(label, clickedAt = Date.now()) {
  const button = parts('QuickLog').find(({ props }) => props.accessibilityLabel === label);
  const clickActionData = JSON.stringify({
    ...button.props.clickActionData,
    clickId: newId(),
    clickedAt,
  });
  return ['WIDGET_CLICK', 'QuickLog', { clickAction: button.props.clickAction, clickActionData }];
}

export const press = (label) => send(...clickOn(label));
