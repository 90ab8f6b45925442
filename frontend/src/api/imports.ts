import {
  exportFileNameOf,
  t,
  type Import,
  type ImportList,
  type ImportOptions,
  type ImportPreview,
  type ImportResult,
  type UndoPreview,
} from '@flatmate/core';
import {
  keepPreviousData,
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { ApiRequest } from '../offline/transport';
import { shareCsv } from '../platform/files';
import { useFlat, useToday } from './flat';
import { request } from '../session/request';
import { useWrite, type Write } from './write';

export interface Upload {
  id: string;
  name: string;
  bytes: ArrayBuffer;
}

/** The usual 15 seconds are too few for a large file on a slow connection. */
const LONG_TIMEOUT_MS = 5 * 60_000;
const PROGRESS_EVERY_MS = 500;
const BYTE_ORDER_MARK = '\ufeff';

function sending(
  { bytes }: Upload,
  path: string,
  query: ApiRequest['query'],
): ApiRequest {
  return {
    method: 'POST',
    path,
    query,
    body: bytes,
    contentType: 'application/octet-stream',
    timeoutMs: LONG_TIMEOUT_MS,
  };
}

/** Keeps the last preview on screen while one for other options loads. */
export function useImportPreview(
  file: Upload,
  options: ImportOptions,
): UseQueryResult<ImportPreview> {
  const { id, currency } = useFlat();
  return useQuery({
    queryKey: ['import-preview', file.id, currency, options],
    queryFn: () =>
      request<ImportPreview>(
        sending(file, `/flats/${id}/import/preview`, options),
      ),
    placeholderData: keepPreviousData,
    // Each fetch uploads the file.
    staleTime: Infinity,
    gcTime: 0,
  });
}

export function useImportFile(
  file: Upload,
): Write<ImportOptions, ImportResult> {
  const path = `/flats/${useFlat().id}/import`;
  return useWrite(
    (options) => sending(file, path, { ...options, fileName: file.name }),
    {
      confirmTitle: t('Add rows that look alike?'),
      confirmLabel: t('Add them'),
    },
  );
}

export function runningImportOf(imports: Import[] = []): Import | undefined {
  return imports.find(({ status }) => status === 'staging');
}

/** Follows a running import, and looks out for one while `isStarting`. */
export function useImports(isStarting = false): UseQueryResult<Import[]> {
  const { id } = useFlat();
  return useQuery({
    queryKey: ['ledger', 'imports', id],
    queryFn: async () =>
      (await request<ImportList>({ path: `/flats/${id}/imports` })).imports,
    refetchInterval: ({ state }) =>
      isStarting || runningImportOf(state.data) ? PROGRESS_EVERY_MS : false,
  });
}

export function useUndoPreview(importId: string): UseQueryResult<UndoPreview> {
  const { id } = useFlat();
  return useQuery({
    queryKey: ['ledger', 'import-undo', importId],
    queryFn: () =>
      request<UndoPreview>({
        path: `/flats/${id}/imports/${importId}/undo`,
        timeoutMs: LONG_TIMEOUT_MS,
      }),
    gcTime: 0,
  });
}

/** Takes the preview that was shown, whose warnings need not be asked again. */
export function useUndoImport(importId: string): Write<UndoPreview, void> {
  const { id } = useFlat();
  return useWrite(
    ({ warnings }) => ({
      method: 'DELETE',
      path: `/flats/${id}/imports/${importId}`,
      query: { confirm: warnings.length > 0 ? 'true' : undefined },
      timeoutMs: LONG_TIMEOUT_MS,
    }),
    { confirmTitle: t('Undo it anyway?'), confirmLabel: t('Undo import') },
  );
}

/** Fetches the flat's own books, or a pot's, and passes it to the share sheet, or downloads it. */
export function useExport(
  potId?: string,
): UseMutationResult<void, Error, void> {
  const { id } = useFlat();
  const today = useToday();
  return useMutation({
    async mutationFn() {
      const csv = await request<string>({
        path: `/flats/${id}/export`,
        query: { potId },
        timeoutMs: LONG_TIMEOUT_MS,
      });
      // Decoding the answer may have dropped the mark, which Excel needs.
      await shareCsv(
        exportFileNameOf(today),
        csv.startsWith(BYTE_ORDER_MARK) ? csv : BYTE_ORDER_MARK + csv,
      );
    },
  });
}
