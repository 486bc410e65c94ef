import {
  api,
  type CreditEntryPage,
  type MemberCardPage,
  type MemberCardResponse,
} from './generated'

/** The paginated card endpoints, read across their pages. */
export const cardsApi = api.injectEndpoints({
  endpoints: (build) => ({
    listAllMemberCards: build.query<MemberCardResponse[], undefined>({
      providesTags: ['cards'],
      queryFn: async (_argument, _api, _options, sendRequest) => {
        const cards: MemberCardResponse[] = []
        let cursor: string | undefined
        do {
          const { data, error } = await sendRequest({ params: { cursor }, url: '/member-cards' })
          if (error) {
            return { error }
          }
          const page = data as MemberCardPage
          cards.push(...page.items)
          cursor = page.nextCursor ?? undefined
        } while (cursor)
        return { data: cards }
      },
    }),
    listCreditHistory: build.infiniteQuery<CreditEntryPage, string, string | null>({
      infiniteQueryOptions: { getNextPageParam: (page) => page.nextCursor, initialPageParam: null },
      providesTags: ['cards'],
      query: ({ pageParam, queryArg: cardId }) => ({
        params: { cursor: pageParam },
        url: `/member-cards/${encodeURIComponent(cardId)}/history`,
      }),
    }),
  }),
})

// Also after an error, since a restore whose response was lost has still moved the records.
cardsApi.enhanceEndpoints({
  endpoints: { restoreRecords: { invalidatesTags: ['bookings', 'cards', 'waitlist'] } },
})

export const { useListAllMemberCardsQuery, useListCreditHistoryInfiniteQuery } = cardsApi
