import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useListCreditHistoryInfiniteQuery } from '../../api/cardsApi'
import { getErrorMessage } from '../../api/errors'
import type { MemberCardResponse } from '../../api/generated'
import { joinParts } from '../../global/text'
import { spacing } from '../../global/theme'
import Banner from '../Banner'
import Button from '../Button'
import Sheet from '../Sheet'
import Skeleton from '../Skeleton'
import Text from '../Text'
import CreditEntryRow from './CreditEntryRow'

type Props = { card: MemberCardResponse; now: number; onClose: () => void }

export default function CreditHistorySheet({ card, now, onClose }: Props): ReactElement {
  const { t } = useTranslation(['cards', 'common'])
  const query = useListCreditHistoryInfiniteQuery(card.id, { refetchOnMountOrArgChange: true })
  const entries = query.data?.pages.flatMap((page) => page.items)
  const balance = `${card.creditsLeft} ${t('card.creditsLeft', { count: card.creditsLeft })}`
  return (
    <Sheet
      footer={<Button label={t('common:actions.close')} onPress={onClose} variant="outline" />}
      onClose={onClose}
      title={t('history.title')}
      visible>
      <Text color="textSecondary">{joinParts(card.name, balance)}</Text>
      {!entries && !query.isError && (
        <View style={styles.skeleton}>
          <Skeleton rowCount={2} />
        </View>
      )}
      {entries && (
        <View>
          {entries.map((entry) => (
            <CreditEntryRow entry={entry} key={entry.id} now={now} />
          ))}
        </View>
      )}
      {query.isError && (
        <Banner
          action={{ label: t('common:actions.retry'), onPress: () => void query.refetch() }}
          inset
          message={getErrorMessage(query.error)}
        />
      )}
      {query.hasNextPage && (
        <Button
          busy={query.isFetchingNextPage}
          label={t('history.more')}
          onPress={() => void query.fetchNextPage()}
          small
          variant="text"
        />
      )}
    </Sheet>
  )
}

const styles = StyleSheet.create({
  skeleton: { marginHorizontal: -spacing.gutter },
})
