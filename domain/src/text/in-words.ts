/** A name from the API as a label: `high_alarm` is "High alarm", and `assignee_id` "Assignee". */
export function inWords(name: string): string {
  const words = name.replace(/_id$/, '').replaceAll('_', ' ');
  return words.charAt(0).toUpperCase() + words.slice(1);
}
