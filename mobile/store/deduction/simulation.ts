import { runSimulation, type Simulation, type SimulationInputs } from '@hometown-tax/contract';
import { useEffect, useMemo, useState } from 'react';
import { useLanguage } from '@/i18n';
import { defineQuery, skipToken, type Read } from '../api';
import { useSignedIn } from '../session';
import { drafts } from './drafts';
import { planQuery } from './plans';
import { asTyped, readInputs, type Reading, type TypedInputs } from './typedInputs';

const TYPING_PAUSE_MS = 250;
const BLANK: TypedInputs = {};

const simulationQuery = defineQuery(runSimulation, { tags: ['Simulation'] });

export interface SimulationForm {
  typed: TypedInputs;
  change(fields: TypedInputs): void;
  /** Where what is on show came from, when the donor should be told. */
  origin: 'draft' | 'lastYear' | undefined;
  discardDraft(): void;
  savedLimit: number | null;
  /** False until a donor's saved inputs are here, or have failed to come. */
  ready: boolean;
}

/** Opens on what was typed earlier, else this year's saved inputs, else last year's. */
export function useSimulationForm(year: number): SimulationForm {
  const signedIn = useSignedIn();
  const plan = planQuery.useQuery(signedIn ? { params: { year } } : skipToken);
  const [draft, setDraft] = useState<TypedInputs>();
  // Undefined until the device has said whether it holds a draft.
  const [resumed, setResumed] = useState<boolean>();
  useEffect(() => {
    void drafts.get(year).then((kept) => {
      setDraft(kept);
      setResumed(kept !== undefined);
    });
  }, [year]);
  const { inputs, lastYearInputs, simulatedLimit = null } = plan.currentData ?? {};
  const saved = inputs ?? lastYearInputs;
  const typed = useMemo(() => draft ?? (saved ? asTyped(saved) : BLANK), [draft, saved]);

  // A guest's own typing is not last year's, even if the account that they then sign in to has some.
  const [openedSignedIn] = useState(signedIn);
  const fromLastYear = openedSignedIn && !inputs && lastYearInputs && resumed === false;
  return {
    typed,
    change(fields) {
      const changed = { ...typed, ...fields };
      drafts.set(year, changed);
      setDraft(changed);
    },
    origin: resumed && inputs ? 'draft' : fromLastYear ? 'lastYear' : undefined,
    discardDraft() {
      drafts.delete(year);
      setDraft(undefined);
      setResumed(false);
    },
    savedLimit: simulatedLimit,
    ready: resumed !== undefined && (draft !== undefined || !plan.isLoading),
  };
}

export interface Estimate extends Read<Simulation>, Reading {
  /** The figures and the inputs that gave them, once they match what is typed. Only this may be saved. */
  settled: { figures: Simulation; inputs: SimulationInputs } | undefined;
}

/** Asks the server at each pause in typing, and keeps the last figures on show meanwhile. */
export function useEstimate(typed: TypedInputs, fiscalYear: number): Estimate {
  const language = useLanguage();
  const [paused, setPaused] = useState(typed);
  useEffect(() => {
    const pause = setTimeout(() => setPaused(typed), TYPING_PAUSE_MS);
    return () => clearTimeout(pause);
  }, [typed]);

  const { inputs, errors } = useMemo(() => readInputs(paused, language), [paused, language]);
  const query = simulationQuery.useQuery(inputs ? { body: { ...inputs, fiscalYear } } : skipToken);
  const figures = query.currentData;
  return {
    ...query,
    inputs,
    errors,
    currentData: inputs && (figures ?? (query.isFetching ? query.data : undefined)),
    settled: paused === typed && inputs && figures ? { figures, inputs } : undefined,
  };
}
