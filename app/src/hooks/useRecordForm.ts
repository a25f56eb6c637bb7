import type { AnswerOf, BodyOf, Only, Route } from '@timesheet/domain/api/route';
import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import type { Call } from '@/services/api';
import type { SaveOutcomes } from './useSave';
import { useSaveForm, type SaveForm } from './useSaveForm';

/** A form that only edits has no `create`. */
interface RecordRoutes {
  create?: Route;
  update: Route;
}

type Saved = { id: string; version: number };
type RowOf<Routes extends RecordRoutes> = AnswerOf<Routes['update']> & Saved;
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
  /** A last question before sending. False keeps the form open. */
  beforeSave?(values: Values): Promise<boolean>;
}

const differences = <Fields extends object>(next: Fields, base: Fields): Partial<Fields> =>
  Object.fromEntries(
    Object.entries(next).filter(([name, value]) => value !== Reflect.get(base, name)),
  ) as Partial<Fields>;

/**
 * Adds or edits one row. An edit sends only what the user changed, with the version that they saw. If someone else
 * got there first, the form shows their values and keeps the user's, and saving again applies them.
 */
export function useRecordForm<Routes extends RecordRoutes, Values extends FieldValues, Body extends WholeBody<Routes>>(
  options: RecordFormOptions<Routes, Values, Body>,
): SaveForm<Values> {
  type Row = RowOf<Routes>;
  const { routes, valuesOf, bodyOf } = options;
  const [seen, setSeen] = useState(options.row);
  const [theirs, setTheirs] = useState<Partial<Values>>();

  const form: SaveForm<Values> = useSaveForm({
    defaults: valuesOf(seen),
    async request(values): Promise<Call<Row> | undefined> {
      if (options.beforeSave && !(await options.beforeSave(values))) return undefined;
      if (!seen) return routes.create && { route: routes.create, body: bodyOf(values) };
      const { id, version }: Saved = seen;
      const changes = differences(bodyOf(values) as object, bodyOf(valuesOf(seen)) as object);
      return { route: routes.update, id, body: { ...changes, version } };
    },
    onSaved: options.onSaved,
    onRefused(error) {
      if (error.code === 'stale_version') {
        const current = error.current as Row;
        const mine = differences(form.getValues(), valuesOf(seen));
        setTheirs(differences(valuesOf(current), valuesOf(seen)));
        setSeen(current);
        form.reset({ ...valuesOf(current), ...mine }, { keepDefaultValues: true });
      }
      options.onRefused?.(error);
    },
  });
  return { ...form, theirs };
}
