/**
 * A browser sends the click that follows a touch to whatever is under the finger by then, such as
 * a menu that the touch has just opened. On a phone a touch belongs to the view that it began on.
 */
export function suppressGhostClicks(): void {
  let touchedNode: Node | null = null;
  addEventListener('pointerdown', (event) => (touchedNode = event.target as Node), true);
  addEventListener(
    'click',
    (event) => {
      const clickedElement = event.target as Element;
      const control = clickedElement.closest('[role], [tabindex]') ?? clickedElement;
      if (
        event.pointerType === 'touch' &&
        touchedNode?.isConnected &&
        !control.contains(touchedNode)
      )
        event.stopPropagation();
    },
    true,
  );
}
