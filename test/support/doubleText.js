/**
 * Doubles the text on a page, as a phone's largest text setting does. A browser has no such
 * setting for React Native, so this finds each text's own cap among its React props.
 */
export const doubleText = (page) =>
  page.evaluate(() => {
    const scaled = new WeakSet();

    function scaleOf(element) {
      let fiber = element[Object.keys(element).find((key) => key.startsWith('__reactFiber'))];
      while ((fiber = fiber?.return) && typeof fiber.type !== 'string') {
        const { maxFontSizeMultiplier, allowFontScaling } = fiber.memoizedProps ?? {};
        if (allowFontScaling === false) return 1;
        if (maxFontSizeMultiplier) return maxFontSizeMultiplier;
      }
      return 2;
    }

    function scaleNewText() {
      const hasText = (element) =>
        [...element.childNodes].some(({ nodeType }) => nodeType === Node.TEXT_NODE);
      const sizes = [...document.querySelectorAll('body *:not(svg *)')]
        .filter(
          (element) =>
            !scaled.has(element) && (hasText(element) || element.matches('input, textarea')),
        )
        .map((element) => [
          element,
          getComputedStyle(element).fontSize,
          getComputedStyle(element).lineHeight,
        ]);
      for (const [element, fontSize, lineHeight] of sizes) {
        scaled.add(element);
        element.style.fontSize = `calc(${fontSize} * ${scaleOf(element)})`;
        element.style.lineHeight = `calc(${lineHeight} * ${scaleOf(element)})`;
      }
    }

    scaleNewText();
    new MutationObserver(scaleNewText).observe(document.body, { subtree: true, childList: true });
  });
