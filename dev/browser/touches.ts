/**
 * A browser ends a long press with a click on whatever has appeared under the
 * finger since. On a device, a touch stays with the view where it began.
 */
export function keepTouchesWhereTheyBegan() {
  function onLift(event: TouchEvent) {
    const covered = (event.target as Element).closest(
      'div[aria-hidden]:has([role])',
    );
    if (covered && event.cancelable) {
      event.preventDefault();
    }
  }
  window.addEventListener('touchend', onLift, {
    capture: true,
    passive: false,
  });
}
