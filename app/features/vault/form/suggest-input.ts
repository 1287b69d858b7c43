import type { CompanyProfile } from '@tender-finder/domain/companies';
import { formatDate } from '@tender-finder/domain/time';
import {
  type CertificateReading,
  DOCUMENT_TYPE_NAMES,
  type DocumentType,
  getDefaultIssuer,
  getRestriction,
  isUsuallyPermanent,
} from '@tender-finder/domain/vault';
import { useRef } from 'react';
import type { DocumentForm, DocumentInput } from './document-form';

export function suggestFromType(
  type: DocumentType | null,
  company: CompanyProfile,
): Pick<DocumentInput, 'type' | 'title' | 'issuer' | 'isPermanent'> {
  if (type === null || type === 'other')
    return { type, title: '', issuer: '', isPermanent: false };
  return {
    type,
    title: DOCUMENT_TYPE_NAMES[type],
    issuer: getDefaultIssuer(type, company) ?? '',
    isPermanent: isUsuallyPermanent(type),
  };
}

export function suggestIdentity(
  { type, issuer }: CertificateReading,
  company: CompanyProfile,
): Partial<DocumentInput> {
  if (!type) return {};
  return { ...suggestFromType(type, company), ...(issuer && { issuer }) };
}

export function suggestValidity(
  reading: CertificateReading,
): Partial<DocumentInput> {
  const { issuedAt, expiresAt } = reading;
  return {
    restriction: getRestriction(reading) ?? 'none',
    ...(issuedAt && { issuedAt: formatDate(issuedAt) }),
    ...(expiresAt && { expiresAt: formatDate(expiresAt), isPermanent: false }),
  };
}

/** Returns a function that fills the form, except for the fields that the user has changed. */
export function useAutofill(
  form: DocumentForm,
  initialInput: DocumentInput,
): (suggestions: Partial<DocumentInput>) => void {
  const suggestedInput = useRef(initialInput);
  return (suggestions) => {
    for (const name of Object.keys(suggestions) as (keyof DocumentInput)[]) {
      const value = suggestions[name];
      if (
        value === undefined ||
        form.getValues(name) !== suggestedInput.current[name]
      )
        continue;
      // A type that is usually permanent must not hide a date that is already there.
      if (name === 'isPermanent' && value && form.getValues('expiresAt'))
        continue;
      suggestedInput.current = { ...suggestedInput.current, [name]: value };
      form.setValue(name, value);
      form.clearErrors(name);
    }
  };
}
