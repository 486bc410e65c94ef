// Updates the page from a newer copy of it. Players and the composer are never replaced.

/** The markup in which each [data-live] element last came from the server. */
const markupById = new Map()
let latestRefreshNumber = 0

export function parsePage(html) {
  return new DOMParser().parseFromString(html, 'text/html')
}

/** The CSRF token differs in every response, and is no reason to replace an element. */
function getComparableMarkup(element) {
  return element.innerHTML.replaceAll(/name="csrf_token" value="[^"]*"/g, '')
}

function updateLiveElements(page) {
  for (const newElement of page.querySelectorAll('[data-live]')) {
    const element = document.getElementById(newElement.id)
    const isBeingEdited = element?.querySelector('details[open]')
    const markup = getComparableMarkup(newElement)
    if (element && !isBeingEdited && markup !== markupById.get(element.id)) {
      markupById.set(element.id, markup)
      element.replaceChildren(...newElement.childNodes)
    }
  }
}

function insertNewMessages(page) {
  const list = document.getElementById('messages')
  for (const message of page.querySelectorAll('#messages > li')) {
    if (!document.getElementById(message.id)) {
      const isLater = (other) => Number(other.dataset.sentAt) > Number(message.dataset.sentAt)
      list.insertBefore(message, [...list.children].find(isLater) ?? null)
    }
  }
}

function updateBadges(page) {
  const newBadge = page.querySelector('.sidebar .badge')
  for (const badge of document.querySelectorAll(':is(.sidebar, .top-bar) .badge')) {
    badge.replaceWith(newBadge.cloneNode(true))
  }
}

export function applyPage(page) {
  insertNewMessages(page)
  updateLiveElements(page)
  updateBadges(page)
}

export async function refreshPage() {
  const refreshNumber = ++latestRefreshNumber
  try {
    const page = parsePage(await (await fetch(location.href)).text())
    if (refreshNumber === latestRefreshNumber && page.querySelector('.inbox')) applyPage(page)
  } catch (error) {
    console.warn('The inbox was not refreshed; the next change or poll retries', error)
  }
}

for (const element of document.querySelectorAll('[data-live]')) {
  markupById.set(element.id, getComparableMarkup(element))
}
