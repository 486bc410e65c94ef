/** Zero-width spaces and direction marks, which come along with pasted text. */
const INVISIBLE_CHARACTERS = /[\u200B\u200E\u200F\u202A-\u202E\u2066-\u2069\uFEFF]/g

/** Drops invisible characters, collapses white space and composes accents, as the server does. */
export function cleanText(text: string): string {
  return text.replace(INVISIBLE_CHARACTERS, '').replace(/\s+/g, ' ').trim().normalize('NFC')
}

/** Joins the parts of a caption, as "Group · Made · 60 min". */
export function joinParts(...parts: string[]): string {
  return parts.join(' · ')
}
