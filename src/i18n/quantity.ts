/** Returns "1 photo" or "1,200 photos". */
export function formatQuantity(count: number, singular: string, plural = `${singular}s`): string {
  return `${count.toLocaleString("en")} ${count === 1 ? singular : plural}`;
}
