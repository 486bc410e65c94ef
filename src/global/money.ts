const rupiahFormat = new Intl.NumberFormat('id-ID')

/** Formats whole rupiah as "Rp 150.000" in every language, with a no-break space. */
export function formatMoney(amount: number): string {
  const sign = amount < 0 ? '−' : ''
  return `${sign}Rp\u00A0${rupiahFormat.format(Math.abs(amount))}`
}
