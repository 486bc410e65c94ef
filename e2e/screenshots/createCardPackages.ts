import type { AcceptanceServer } from '../support'

/** Creates a studio with a mat and a towel, and four packages. */
export async function createCardPackages(server: AcceptanceServer) {
  const studio = await server.createStudio()
  const mat = await server.createService({ studioId: studio.id })
  const towel = await server.createService({ name: 'Towel', studioId: studio.id })
  const packages = [
    ['Flex 5', 5, 'group', [mat], 30, 650_000],
    ['Flex 10', 10, 'group', [mat, towel], 60, 1_200_000],
    ['Kids 8', 8, 'kids', [mat], 60, 680_000],
    ['Private 4', 4, 'private', [mat, towel], 90, 2_000_000],
  ] as const
  for (const [name, credits, classType, services, validDays, price] of packages) {
    await server.createCardProduct({
      coveredClassTypes: [classType],
      credits,
      includedServiceIds: services.map(({ id }) => id),
      name,
      price,
      validDays,
    })
  }
  return { studio }
}
