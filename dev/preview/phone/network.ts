/** A request for this URL fails at once with a network error. */
const FAILING_URL = 'offline:'

let isBlocked = false
let apiHost = ''
const openSockets = new Set<WebSocket>()

function isApiUrl(url: string | URL) {
  return new URL(url, location.href).host === apiHost
}

/** Returns `url`, or a URL that fails to load if `url` belongs to the API and it is blocked. */
export function filterUrl(url: string | URL) {
  return isBlocked && isApiUrl(url) ? FAILING_URL : String(url)
}

export function setApiBlocked(value: boolean) {
  isBlocked = value
  if (isBlocked) {
    openSockets.forEach((socket) => socket.close())
  }
}

/** Puts the page's HTTP and WebSocket traffic to `apiUrl` under the control of `setApiBlocked`. */
export function interceptApiTraffic(apiUrl: string) {
  apiHost = new URL(apiUrl).host

  const browserFetch = window.fetch.bind(window)
  window.fetch = (input, init) =>
    browserFetch(input instanceof Request ? input : filterUrl(input), init)

  window.XMLHttpRequest = class extends XMLHttpRequest {
    override open(method: string, url: string | URL) {
      super.open(method, filterUrl(url))
    }
  }

  window.WebSocket = class extends WebSocket {
    constructor(url: string | URL, protocols?: string | string[]) {
      super(url, protocols)
      if (isApiUrl(url)) {
        openSockets.add(this)
        this.addEventListener('close', () => openSockets.delete(this))
        if (isBlocked) {
          this.close()
        }
      }
    }
  }
}
