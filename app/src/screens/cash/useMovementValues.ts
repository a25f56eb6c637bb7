import { useWatch } from 'react-hook-form';
import type { SaveForm } from '@/hooks/useSaveForm';
import type { MovementValues } from './movement-values';

/** The form's values as they are typed. */
export const useMovementValues = ({ control }: SaveForm<MovementValues>): MovementValues =>
  useWatch({ control }) as MovementValues;
