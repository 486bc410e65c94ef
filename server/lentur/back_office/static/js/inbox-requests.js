import { parsePage } from './inbox-page.js'

const NETWORK_ERROR = 'The server could not be reached. Nothing is lost: try again.'

export function showError(message) {
  document.getElementById('chat-error').textContent = message
}

/** Returns why the server refused a request, in the words of the page that it answered with. */
function findRefusal(page, status) {
  if (page.querySelector('input[type="password"]')) {
    return 'You are signed out. Copy your text, then reload the page.'
  }
  const message = page.querySelector(
    page.querySelector('.inbox') ? '#chat-error:not(:empty), .content > .notice.danger' : 'h1, h2',
  )
  return message?.textContent.trim() ?? (status < 400 ? null : `The server answered ${status}.`)
}

/**
 * Resolves to the page that the server answers with, or shows the error and resolves to null.
 * It uses XMLHttpRequest, because fetch reports no upload progress.
 */
export function requestPage(url, { body, onProgress, signal } = {}) {
  showError('')
  const request = new XMLHttpRequest()
  request.open(body ? 'POST' : 'GET', url)
  request.upload.onprogress = ({ loaded, total }) => onProgress?.(loaded / total)
  signal?.addEventListener('abort', () => request.abort())
  return new Promise((resolve) => {
    request.onloadend = () => {
      const page = parsePage(request.responseText)
      const error = request.status === 0 ? NETWORK_ERROR : findRefusal(page, request.status)
      if (error && !signal?.aborted) showError(error)
      resolve(error ? null : page)
    }
    request.send(body)
  })
}
