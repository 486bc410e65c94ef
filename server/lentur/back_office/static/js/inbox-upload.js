// Stages a chosen file or a recording, then uploads it with a progress bar.

import { applyPage } from './inbox-page.js'
import { requestPage, showError } from './inbox-requests.js'

const BYTES_PER_MEGABYTE = 1024 * 1024

const form = document.getElementById('upload-form')
const fileInput = document.getElementById('file')
const preview = document.getElementById('recording-preview')
const progress = document.getElementById('upload-progress')
const sendButton = document.getElementById('send-upload')

let stagedFile
let uploadController

/** Shows one of the composer's panes. A typed reply stays in its hidden form. */
export function showPane(paneId) {
  for (const id of ['reply-form', 'recorder', 'upload-form']) {
    document.getElementById(id).hidden = id !== paneId
  }
}

export function stageFile(file, { hasPreview = false } = {}) {
  const { maxMegabytes } = form.dataset
  if (file.size > maxMegabytes * BYTES_PER_MEGABYTE) {
    showError(`${file.name} is larger than ${maxMegabytes} MB. Trim it or export it smaller.`)
    return
  }
  stagedFile = file
  showError('')
  document.getElementById('file-name').textContent = file.name
  document.getElementById('language-choice').hidden = file.type.startsWith('video/')
  preview.hidden = !hasPreview
  if (hasPreview) preview.src = URL.createObjectURL(file)
  showPane('upload-form')
  sendButton.focus()
}

async function uploadStagedFile() {
  const body = new FormData(form)
  body.set('file', stagedFile)
  uploadController = new AbortController()
  progress.value = 0
  progress.hidden = false
  sendButton.disabled = true
  const page = await requestPage(form.action, {
    body,
    onProgress: (fraction) => (progress.value = fraction),
    signal: uploadController.signal,
  })
  progress.hidden = true
  sendButton.disabled = false
  if (page) {
    form.reset()
    applyPage(page)
  }
}

document.getElementById('attach').addEventListener('click', () => fileInput.click())

fileInput.addEventListener('change', () => {
  const [file] = fileInput.files
  // Lets the same file be chosen again.
  fileInput.value = ''
  if (file) stageFile(file)
})

form.addEventListener('submit', (event) => {
  event.preventDefault()
  uploadStagedFile()
})

form.addEventListener('reset', () => {
  uploadController?.abort()
  preview.pause()
  URL.revokeObjectURL(preview.src)
  showPane('reply-form')
  document.getElementById('attach').focus()
})
