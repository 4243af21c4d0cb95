interface ReactFiber {
  return?: ReactFiber;
  memoizedProps?: { maxFontSizeMultiplier?: number };
}

/** Runs in the page. Imitates the phone's text size setting, which react-native-web ignores. */
export function scaleText(scale: number): void {
  // react-native-web does not write maxFontSizeMultiplier to the DOM, so it is read from React.
  function findMaxScale(fiber?: ReactFiber): number {
    return fiber
      ? (fiber.memoizedProps?.maxFontSizeMultiplier ?? findMaxScale(fiber.return))
      : scale;
  }

  const elements = [...document.querySelectorAll<HTMLElement>('[dir="auto"], input, textarea')];
  for (const element of elements) {
    const { fontFamily, fontSize, lineHeight } = getComputedStyle(element);
    // Icons do not scale.
    if (!fontFamily.includes('Inter')) continue;
    const fiber = Object.entries(element).find(([key]) => key.startsWith('__reactFiber'))?.[1];
    const elementScale = Math.min(scale, findMaxScale(fiber));
    element.style.fontSize = `${parseFloat(fontSize) * elementScale}px`;
    element.style.lineHeight = `${parseFloat(lineHeight) * elementScale}px`;
  }
}
