/**
 * A browser follows a touch with a click on whatever is then under the finger.
 * When the touch has changed the screen, that would press a second control.
 */
export function suppressRetargetedClicks(): void {
  let pointerDownPath: EventTarget[] = [];

  window.addEventListener(
    'pointerdown',
    event => {
      pointerDownPath = event.composedPath();
    },
    {capture: true},
  );

  window.addEventListener(
    'click',
    event => {
      const control = (event.target as Element).closest('[tabindex]');
      if (
        event.pointerType === 'touch' &&
        control &&
        !pointerDownPath.includes(control)
      ) {
        event.stopPropagation();
      }
    },
    {capture: true},
  );
}
