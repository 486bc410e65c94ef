// Sends the chat's forms without leaving the page, so that typed text and playback go on.

import { applyPage, refreshPage } from './inbox-page.js'
import './inbox-recorder.js'
import { requestPage } from './inbox-requests.js'

const chat = document.querySelector('.chat')
const chatHistory = document.getElementById('history')
const replyForm = document.getElementById('reply-form')

function resetReply(sentText, page) {
  const { nonce, text } = replyForm.elements
  nonce.value = page.getElementById('nonce').value
  // Keeps what was typed while the request was on its way.
  text.value = text.value.replace(sentText, '').trimStart()
  // The history is laid out in reverse, so 0 is its end.
  chatHistory.scrollTop = 0
}

async function submitForm(form) {
  const sentText = replyForm.elements.text.value
  form.ariaBusy = 'true'
  const page = await requestPage(form.action, { body: new FormData(form) })
  form.ariaBusy = null
  if (!page) return
  form.closest('details')?.removeAttribute('open')
  if (form === replyForm) resetReply(sentText, page)
  applyPage(page)
}

async function loadEarlierMessages(link) {
  const page = await requestPage(link.href)
  if (!page) return
  const nextLink = page.getElementById('earlier')
  link.replaceWith(...(nextLink ? [nextLink] : []))
  applyPage(page)
}

chat.addEventListener('submit', (event) => {
  if (event.defaultPrevented) return
  event.preventDefault()
  if (event.target.ariaBusy !== 'true') submitForm(event.target)
})

chat.addEventListener('click', (event) => {
  if (event.target.id !== 'earlier') return
  event.preventDefault()
  loadEarlierMessages(event.target)
})

// A transcript is not updated while its editor is open.
chat.addEventListener('toggle', (event) => event.target.open || refreshPage(), { capture: true })

chat.addEventListener(
  'play',
  (event) => {
    for (const player of chat.querySelectorAll('audio, video')) {
      if (player !== event.target) player.pause()
    }
  },
  { capture: true },
)

replyForm.elements.text.addEventListener('keydown', (event) => {
  if (event.key === 'Enter' && (event.ctrlKey || event.metaKey)) replyForm.requestSubmit()
})

window.addEventListener('beforeunload', (event) => {
  if (replyForm.hidden || replyForm.elements.text.value.trim()) event.preventDefault()
})
