import type { Endpoint, ImportReport, InputOf } from '@hometown-tax/contract';
import { hashKey, skipToken, useMutation, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { upload } from '@/api';

export type ReadProgress = (progressId: string) => Promise<{ done: number; total: number }>;

const POLL_MS = 500;

interface CsvImport {
  file?: File;
  choose: (file?: File) => void;
  apply: () => void;
  /** What the server is doing now. */
  work?: 'checking' | 'applying';
  sentFraction: number;
  /** How far the server is, if it says. */
  workFraction?: number;
  report?: ImportReport;
  isApplied: boolean;
  failure?: string;
}

/** Sends a file once as a dry run, again whenever `query` changes, and for real on `apply`. */
export function useCsvImport(target: Endpoint, query: object, readProgress?: ReadProgress): CsvImport {
  const [chosen, setChosen] = useState<{ file: File; id: string }>();
  const [sentFraction, setSentFraction] = useState(0);
  const [progressId, setProgressId] = useState('');

  function send(dryRun: boolean): Promise<ImportReport> {
    const id = crypto.randomUUID();
    setProgressId(id);
    setSentFraction(0);
    const input = { query: { ...query, dryRun, progressId: readProgress && id } } as InputOf<Endpoint>;
    return upload(target, input, chosen?.file as File, setSentFraction) as Promise<ImportReport>;
  }

  const queryKey = [target.path, chosen?.id, query];
  const preview = useQuery({
    queryKey,
    queryFn: () => send(true),
    enabled: chosen !== undefined,
    staleTime: 'static',
    gcTime: 0,
  });
  const run = useMutation({ mutationFn: (_previewed: string) => send(false) });
  const outcome = run.variables === hashKey(queryKey) ? run : undefined;
  const work = run.isPending ? 'applying' : preview.isFetching ? 'checking' : undefined;
  const { data: progress } = useQuery({
    queryKey: ['progress', progressId],
    queryFn: readProgress && work ? () => readProgress(progressId) : skipToken,
    refetchInterval: POLL_MS,
  });

  return {
    file: chosen?.file,
    choose: (file) => setChosen(file && { file, id: crypto.randomUUID() }),
    apply: () => run.mutate(hashKey(queryKey)),
    work,
    workFraction: progress?.total ? progress.done / progress.total : undefined,
    sentFraction,
    report: outcome?.data ?? preview.data,
    isApplied: outcome?.isSuccess ?? false,
    failure: (outcome?.error ?? preview.error)?.message,
  };
}
