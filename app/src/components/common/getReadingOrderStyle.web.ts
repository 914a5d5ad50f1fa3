/** Recycling shuffles the rows in the DOM, whose order Tab and screen readers follow by default. */
export function getReadingOrderStyle(index: number): object {
  return { readingOrder: String(index) };
}
