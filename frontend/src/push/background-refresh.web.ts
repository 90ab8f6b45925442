/** A closed page runs nothing, and an open one syncs by itself. */
export async function refreshInBackground(): Promise<void> {}
