import booking from './booking.json'
import cards from './cards.json'
import common from './common.json'
import inbox from './inbox.json'
import push from './push.json'
import schedule from './schedule.json'
import tickets from './tickets.json'
import trainer from './trainer.json'
import waitlist from './waitlist.json'

export default { booking, cards, common, inbox, push, schedule, tickets, trainer, waitlist }
