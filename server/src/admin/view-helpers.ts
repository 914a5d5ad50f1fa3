function formatNumber(value: number): string {
  return value.toLocaleString('en');
}

/** Available in every portal template, as `it.formatCount` and so on. */
export const viewHelpers = {
  formatNumber,
  formatCount: (count: number, noun: string) =>
    `${formatNumber(count)} ${noun}${count === 1 ? '' : 's'}`,
  getInitial: (name: string) => Array.from(name)[0]?.toUpperCase(),
};
