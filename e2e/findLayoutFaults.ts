/** Runs in the page. Returns a description of each fault of the visible controls. */
export function findLayoutFaults({width, height, insets, minTargetSize}) {
  const {document, getComputedStyle} = window;
  const TOLERANCE = 1;
  const CONTROL_SELECTOR =
    '[role=button], [role=radio], [role=tab], [role=switch], input';

  function findScrollParent(element) {
    const parent = element.parentElement;
    return !parent || getComputedStyle(parent).overflow.includes('auto')
      ? parent
      : findScrollParent(parent);
  }

  function isInsideSafeArea({rect, scrollParent}) {
    const scrollsHorizontally =
      scrollParent && getComputedStyle(scrollParent).overflowX === 'auto';
    const fitsHorizontally =
      rect.left >= insets.left - TOLERANCE &&
      rect.right <= width - insets.right + TOLERANCE;
    const fitsVertically =
      rect.top >= insets.top - TOLERANCE &&
      rect.bottom <= height - insets.bottom + TOLERANCE;
    return (
      (fitsHorizontally || scrollsHorizontally) &&
      (fitsVertically || scrollParent)
    );
  }

  function areOverlapping(first, second) {
    return (
      first.scrollParent === second.scrollParent &&
      Math.min(first.rect.right, second.rect.right) -
        Math.max(first.rect.left, second.rect.left) >
        TOLERANCE &&
      Math.min(first.rect.bottom, second.rect.bottom) -
        Math.max(first.rect.top, second.rect.top) >
        TOLERANCE
    );
  }

  // Bubbles enter and leave the screen by design.
  const controls = [...document.querySelectorAll(CONTROL_SELECTOR)]
    .filter(
      element =>
        element.checkVisibility() &&
        !element.closest('[aria-hidden=true], [data-testid=bubble]'),
    )
    .map(element => ({
      label: element.ariaLabel,
      rect: element.getBoundingClientRect(),
      scrollParent: findScrollParent(element),
    }));

  return controls.flatMap((control, index) => {
    const {label, rect} = control;
    const side = Math.round(Math.min(rect.width, rect.height));
    const overlappedControl = controls
      .slice(index + 1)
      .find(other => areOverlapping(control, other));
    return [
      !label && `a control at ${rect.x}, ${rect.y} has no label`,
      side < minTargetSize &&
        `"${label}" is ${side} pt, under ${minTargetSize}`,
      !isInsideSafeArea(control) && `"${label}" leaves the safe area`,
      overlappedControl && `"${label}" overlaps "${overlappedControl.label}"`,
    ].filter(Boolean);
  });
}
