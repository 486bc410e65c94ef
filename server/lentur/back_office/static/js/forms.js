// A form that was refused opens at its first error.
document.querySelector('[aria-invalid="true"]')?.focus()

// A second click while a form is being sent is ignored.
document.addEventListener('submit', (event) => {
  const form = event.target
  if (event.defaultPrevented || form.method !== 'post' || 'download' in form.dataset) return
  if (form.ariaBusy === 'true') event.preventDefault()
  form.ariaBusy = 'true'
})

// The browser can restore a page, with its busy forms, from its history.
window.addEventListener('pageshow', () => {
  for (const form of document.forms) form.ariaBusy = null
})
