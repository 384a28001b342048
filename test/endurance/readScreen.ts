import {screen} from '@testing-library/react-native';
import {StyleSheet} from 'react-native';
import {PHRASES} from '../../content/phrases';

export const CHILD_SCREEN_NAMES = [
  'Picker',
  'Home',
  'Stickers',
  'Game',
  'Reward',
  'Time to rest',
  'Grown-ups only',
];

/** The screens and dialogs behind the gate, by title. */
export const PARENT_SCREEN_NAMES = [
  'Grown-ups',
  'Add time',
  'Add child',
  'Edit child',
  'Leave without saving?',
  'Reset stars?',
  'Delete <name>?',
  'Progress report',
  'Voice recordings',
  'Recorder',
  'Discard this recording?',
  'Delete this recording?',
  'Settings',
  'Delete all data?',
  'About',
];

function getLabel({props}) {
  return props['aria-label'] ?? props.accessibilityLabel;
}

function getText({children}) {
  return children?.filter(child => typeof child === 'string').join('');
}

function collectVisibleNodes(node, isTouchable, visibleNodes) {
  if (!node?.props || node.props['aria-hidden']) {
    return;
  }
  const {display, pointerEvents} = StyleSheet.flatten(node.props.style) ?? {};
  if (display === 'none') {
    return;
  }
  const isNodeTouchable = isTouchable && pointerEvents !== 'none';
  visibleNodes.push({...node, isTouchable: isNodeTouchable});
  for (const child of node.children ?? []) {
    collectVisibleNodes(child, isNodeTouchable, visibleNodes);
  }
}

/** React Native's Pressable sets onClick, and a multi-touch TapTarget the other. */
function getPressHandler({props}) {
  return props.onClick ?? props.onAccessibilityAction;
}

function isEnabledControl(node) {
  return (
    node.isTouchable &&
    getPressHandler(node) &&
    !node.props.accessibilityState?.disabled
  );
}

function findByRole(nodes, role) {
  return nodes.find(node => node.props.role === role);
}

function getDialogName(title) {
  return PARENT_SCREEN_NAMES.includes(title)
    ? title
    : title.replace(/^Delete .+\?$/, 'Delete <name>?');
}

function getScreenName(nodes, texts) {
  const dialog = findByRole(nodes, 'dialog');
  if (dialog) {
    return getDialogName(getLabel(dialog));
  }
  if (nodes.some(node => node.props.testID === 'board')) {
    return 'Game';
  }
  if (
    texts.includes(PHRASES['ask-grown-up'].english) ||
    texts.includes(PHRASES['who-is-playing'].english)
  ) {
    return 'Picker';
  }
  if (texts.includes(PHRASES['time-to-rest'].english)) {
    return 'Time to rest';
  }
  if (nodes.some(node => getLabel(node)?.startsWith('Stickers, '))) {
    return 'Home';
  }
  // The heading of the sticker album is a view; every other one is a title.
  const heading = findByRole(nodes, 'heading');
  return heading && (getText(heading) || 'Stickers');
}

/**
 * Returns what the user can see and touch. It reads the host tree once, which
 * is many times faster than one getByRole query.
 */
export function readScreen() {
  const nodes = [];
  collectVisibleNodes(screen.toJSON(), true, nodes);
  const texts = nodes.map(getText).filter(Boolean);
  const board = nodes.find(node => node.props.testID === 'board');
  const progress = nodes.find(node => getLabel(node) === 'Round progress');

  return {
    name: getScreenName(nodes, texts),
    texts,
    labels: nodes.map(getLabel).filter(Boolean),
    testIds: nodes.map(node => node.props.testID).filter(Boolean),
    controls: nodes
      .filter(isEnabledControl)
      .map(node => ({label: getLabel(node), press: getPressHandler(node)})),
    changeText: nodes.find(node => node.props.onChangeText)?.props.onChangeText,
    board: board && {
      size: StyleSheet.flatten(board.props.style),
      isLocked: board.props['aria-busy'],
      isRoundComplete:
        progress.props['aria-valuenow'] === progress.props['aria-valuemax'],
    },
  };
}
