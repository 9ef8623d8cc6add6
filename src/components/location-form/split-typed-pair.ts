import {
  fillCoordinatePair,
  type LocationFormApi,
} from '@/hooks/use-location-form';

/** Fills both coordinate fields when either holds a pair. On a phone, a tap on a button does not blur the field. */
export const splitTypedPair = (form: LocationFormApi): void => {
  fillCoordinatePair(form, form.getValues('latitude').text);
  fillCoordinatePair(form, form.getValues('longitude').text);
};
