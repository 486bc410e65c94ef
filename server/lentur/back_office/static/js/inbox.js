import { listenForChanges } from './inbox-live.js'
import { refreshPage } from './inbox-page.js'

listenForChanges(refreshPage)
