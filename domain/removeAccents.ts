/** Converts "Léman" to "Leman". Other scripts are left in decomposed form (NFD). */
export function removeAccents(text: string): string {
  return text.normalize('NFD').replace(/[\u0300-\u036f]/g, '');
}
