import type { Ranch } from '@/src/ranch/core';
import type { Animal } from '@/src/ranch/herd/animal';

/** What each section of an animal's page is given. */
export interface SectionProps {
  ranch: Ranch;
  animal: Animal;
}
