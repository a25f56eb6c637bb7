import { differences, mergeEdits } from '@timesheet/domain/api/differences';
import type { AnswerOf, BodyOf, Only, Route } from '@timesheet/domain/api/route';
import { useRef, useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import type { Call } from '@/services/api';
import type { ApiError } from '@/services/api-error';
import type { Request } from '@/services/write';
import { useDelete, type DeleteQuestion, type SavedRow } from './useDelete';
import type { SaveOutcomes } from './useSave';
import { useSaveForm, type SaveForm } from './useSaveForm';

/** A form that only edits has no `create`. */
interface RecordRoutes {
  create?: Route;
  update: Route;
  remove?: Route;
}

type RowOf<Routes extends RecordRoutes> = AnswerOf<Routes['update']> & SavedRow;
type WholeBody<Routes extends RecordRoutes> = BodyOf<
  Routes['create'] extends Route ? Routes['create'] : Routes['update']
>;
type FieldOf<Routes extends RecordRoutes> = keyof BodyOf<Routes['update']> | keyof WholeBody<Routes>;

interface RecordFormOptions<Routes extends RecordRoutes, Values, Body> extends SaveOutcomes<RowOf<Routes>> {
  routes: Routes;
  /** The row to edit. Without one, the form adds a row. */
  row: RowOf<Routes> | undefined;
  valuesOf(row: RowOf<Routes> | undefined): Values;
  bodyOf(values: Values): Only<Body, FieldOf<Routes>>;
  /** Asks about an edit first. It gives the fields that the answers add, or nothing to stop. */
  beforeChange?(values: Values, showBusy: () => void): Promise<object | undefined>;
}

export interface RecordForm<Values extends FieldValues, Row> extends SaveForm<Values> {
  /** The saved row as the form last showed it. */
  row: Row | undefined;
  remove(question: DeleteQuestion, onDeleted?: () => void): Promise<void>;
}

/**
 * Adds, edits or deletes one row. An edit sends only what the user changed, with the version that they saw. If someone else
 * got there first, the form shows their values and keeps the user's, and saving again applies them.
 */
export function useRecordForm<Routes extends RecordRoutes, Values extends FieldValues, Body extends WholeBody<Routes>>(
  options: RecordFormOptions<Routes, Values, Body>,
): RecordForm<Values, RowOf<Routes>> {
  type Row = RowOf<Routes>;
  const { routes, valuesOf, bodyOf } = options;
  const [seen, setSeen] = useState(options.row);
  const [theirs, setTheirs] = useState<Partial<Values>>();

  function changeTo(saved: Row, values: Values): Call<Row> {
    const { id, version }: SavedRow = saved;
    const changes = differences(bodyOf(values) as object, bodyOf(valuesOf(saved)) as object);
    return { route: routes.update, id, body: { ...changes, version } };
  }

  function onRefused(error: ApiError, sent: Request): void {
    if (error.code === 'stale_version') {
      const current = error.current as Row;
      setTheirs(differences(valuesOf(current), valuesOf(seen)));
      setSeen(current);
      form.reset(mergeEdits(valuesOf(seen), valuesOf(current), form.getValues()), { keepDefaultValues: true });
    }
    options.onRefused?.(error, sent);
  }

  const form: SaveForm<Values> = useSaveForm<Values, Row>({
    defaults: valuesOf(seen),
    async request(values, showBusy) {
      if (!seen) return routes.create && { route: routes.create, body: bodyOf(values) };
      const change = changeTo(seen, values);
      const answers = options.beforeChange ? await options.beforeChange(values, showBusy) : {};
      return answers && { ...change, body: { ...(change.body as object), ...answers } };
    },
    amend(saved) {
      setSeen(saved);
      return changeTo(saved, form.getValues());
    },
    onSaved: options.onSaved,
    onRefused,
  });
  const deleteRow = useDelete(form.saver);
  const isDeleted = useRef(false);

  return {
    ...form,
    theirs,
    row: seen,
    hasUnsavedInput: () => !isDeleted.current && form.hasUnsavedInput(),
    async remove(question, onDeleted) {
      if (!routes.remove || !seen) return;
      await deleteRow(routes.remove, seen, question, {
        onSaved() {
          isDeleted.current = true;
          return onDeleted?.();
        },
        onRefused,
      });
    },
  };
}
