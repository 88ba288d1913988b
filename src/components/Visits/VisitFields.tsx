import {useController, useWatch} from 'react-hook-form';
import {RatingInput} from './RatingInput';
import {VisitDateInput} from './VisitDateInput';
import type {VisitFormValues} from './visitForm';

/** The rating and date fields of the enclosing FormProvider's form. */
export function VisitFields() {
  const rating = useController<VisitFormValues, 'rating'>({name: 'rating'});
  const scale = useWatch<VisitFormValues, 'ratingScale'>({name: 'ratingScale'});
  const date = useController<VisitFormValues, 'visitedOn'>({name: 'visitedOn'});

  return (
    <>
      <RatingInput
        scale={scale}
        value={rating.field.value}
        onChange={rating.field.onChange}
      />
      <VisitDateInput
        value={date.field.value}
        onChange={date.field.onChange}
        error={date.fieldState.error?.message}
      />
    </>
  );
}
