export function outOfReach(isHidden: boolean): object {
  return isHidden ? { 'aria-hidden': true, inert: true } : {};
}
