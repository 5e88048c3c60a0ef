// Scaffold.
export type SharingApi = object

export function createSharingApi(_baseUrl: string | undefined): SharingApi {
  return {}
}
