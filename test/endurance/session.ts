import {act} from '@testing-library/react-native';
import {sample} from 'es-toolkit/array';
import {REWARD_LOCK_MS} from '../childActions';
import {advanceTime} from '../device';
import {GATE_QUESTION_PATTERN, solveGateQuestion} from '../solveGateQuestion';
import {INVARIANTS} from './invariants';
import {PARENT_SCREEN_NAMES, readScreen} from './readScreen';
import {readStorage} from './readStorage';

function isRightAnswerTyped({texts, labels}) {
  const question = texts.find(text => GATE_QUESTION_PATTERN.test(text));
  return (
    question !== undefined &&
    labels.some(
      label =>
        label.startsWith('Your answer: ') &&
        Number(label.split(': ')[1]) === solveGateQuestion(question),
    )
  );
}

/** Sends inputs to the rendered App, and checks every invariant after each. */
export class Session {
  /** One {screenName, description} for each input. */
  inputLog = [];
  /** One entry for each round that finishRound has played to its reward. */
  finishedGameIds = [];

  constructor(services) {
    this.services = services;
    this.state = this.readState(false);
  }

  get screen() {
    return this.state.screen;
  }

  readState(mayBeUnlocked) {
    const screen = readScreen();
    return {
      screen,
      storage: readStorage(this.services),
      isGateSolved: mayBeUnlocked && PARENT_SCREEN_NAMES.includes(screen.name),
    };
  }

  /** mayBeUnlocked is whether the parent area is allowed to be open afterwards. */
  async sendInput(
    description,
    performInput,
    {mayBeUnlocked = this.state.isGateSolved} = {},
  ) {
    const before = this.state;
    this.inputLog.push({screenName: before.screen.name, description});
    await performInput();
    this.state = this.readState(mayBeUnlocked);
    if (this.screen.name === 'Reward' && this.screen.controls.length === 0) {
      await advanceTime(REWARD_LOCK_MS);
      this.state = this.readState(mayBeUnlocked);
    }
    INVARIANTS.forEach(check => check({before, after: this.state}));
  }

  /** Presses each control in turn, with no render between them. */
  pressControls(...controls) {
    const labels = controls.map(control => control.label);
    const solvesGate =
      labels.includes('Enter') && isRightAnswerTyped(this.screen);
    return this.sendInput(
      `press ${labels.join(' + ')}`,
      async () => {
        await act(async () => controls.forEach(control => control.press()));
        await advanceTime(0);
      },
      {mayBeUnlocked: solvesGate || this.state.isGateSolved},
    );
  }

  hasControl(label) {
    return this.screen.controls.some(control => control.label === label);
  }

  /** Presses one of the controls whose label equals or matches pattern. */
  press(pattern) {
    const matches = this.screen.controls.filter(({label}) =>
      typeof pattern === 'string' ? label === pattern : pattern.test(label),
    );
    if (matches.length === 0) {
      throw new Error(`${this.screen.name} has no enabled control ${pattern}`);
    }
    return this.pressControls(sample(matches));
  }

  typeText(text) {
    return this.sendInput(`type "${text}"`, () =>
      act(async () => this.screen.changeText(text)),
    );
  }

  wait(durationMs) {
    return this.sendInput(`wait ${durationMs} ms`, () =>
      advanceTime(durationMs),
    );
  }
}
