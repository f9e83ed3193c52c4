import type { ParseKeys } from 'i18next';

import type { RelatedRecords } from '@/db/queries/relatedRecords';
import {
  FIELD_FORMATS,
  FIELD_NAMES,
  TITLE_FIELDS,
  type FieldFormat,
  type FieldName,
  type RecordSnapshot,
} from '@/domain/recordFields';
import type { Translate } from '@/i18n';
import { joinParts, type Formatters } from '@/i18n/formatters';
import { formatQuantity } from '@/i18n/quantityFormat';
import type { ProductUnit, RecipeItems } from '@/types/records';

import { formatPlainValue } from './valueFormats';

export interface FieldComparison {
  label: string;
  currentText: string;
  otherText: string;
}

export interface VersionComparison {
  differences: FieldComparison[];
  /** The fields that are set, and read the same in both versions. */
  matches: FieldComparison[];
}

/** Puts records of any type into the grower's words. */
export class RecordDescriber {
  constructor(
    private readonly t: Translate,
    private readonly formatters: Formatters,
    private readonly related: RelatedRecords,
  ) {}

  getTitle(snapshot: RecordSnapshot): string {
    const parts = TITLE_FIELDS[snapshot.type].map((name) => this.formatField(snapshot, name));
    return joinParts(...new Set(parts)) || this.t(`syncReview.types.${snapshot.type}`);
  }

  /** A field that `other` lacks, because an older app wrote it, counts as equal. */
  compareVersions(current: RecordSnapshot, other: RecordSnapshot): VersionComparison {
    const completed = { ...other, fields: { ...current.fields, ...other.fields } };
    const comparisons = FIELD_NAMES.filter(
      (name) =>
        FIELD_FORMATS[name] !== 'hidden' &&
        (current.fields[name] ?? completed.fields[name] ?? null) !== null,
    ).map((name) => ({
      label: this.getLabel(name),
      currentText: this.describeField(current, name),
      otherText: this.describeField(completed, name),
    }));
    if (current.fields.deleted || completed.fields.deleted) {
      comparisons.unshift({
        label: this.t('syncReview.recordState'),
        currentText: this.describeState(current),
        otherText: this.describeState(completed),
      });
    }
    return {
      differences: comparisons.filter((field) => field.currentText !== field.otherText),
      matches: comparisons.filter((field) => field.currentText === field.otherText),
    };
  }

  private getLabel(name: FieldName): string {
    const format: FieldFormat = FIELD_FORMATS[name];
    if (typeof format === 'object' && 'references' in format)
      return this.t(`syncReview.types.${format.references}`);
    return this.t(`syncReview.fields.${name}` as ParseKeys);
  }

  private describeState({ fields }: RecordSnapshot): string {
    return this.t(fields.deleted ? 'common.deleted' : 'syncReview.inUse');
  }

  private describeField(snapshot: RecordSnapshot, name: FieldName): string {
    if ((snapshot.fields[name] ?? null) === null) return this.t('common.notSet');
    return this.formatField(snapshot, name) ?? this.t('syncReview.unknown');
  }

  /** Returns null for an empty field, and for a record or a choice that this phone lacks. */
  private formatField(snapshot: RecordSnapshot, name: FieldName): string | null {
    const format: FieldFormat = FIELD_FORMATS[name];
    const value = snapshot.fields[name] ?? null;
    if (value === null || format === 'hidden') return null;
    if (format === 'productQuantity') return this.formatProductQuantity(Number(value), snapshot);
    if (format === 'recipeItems') return this.formatRecipeItems(value as RecipeItems);
    if (typeof format === 'string') return formatPlainValue(this.formatters, format, value);
    if (!('choices' in format)) return this.findTitle(String(value));
    const { choices } = format;
    const prefix = typeof choices === 'string' ? choices : choices[snapshot.type];
    return this.t(`${prefix}.${value}`, { defaultValue: '' }) || null;
  }

  private findTitle(id: string): string | null {
    const snapshot = this.related[id];
    return snapshot ? this.getTitle(snapshot) : null;
  }

  /** The unit is the record's own, or else that of its lot or product. */
  private formatProductQuantity(baseUnits: number, snapshot?: RecordSnapshot): string | null {
    if (!snapshot) return null;
    const { unit, productId, lotId } = snapshot.fields;
    if (unit) return formatQuantity(baseUnits, unit as ProductUnit);
    return this.formatProductQuantity(baseUnits, this.related[String(productId ?? lotId)]);
  }

  private formatRecipeItems(items: RecipeItems): string {
    const lines = items.map(({ productId, baseUnitsPer1000L }) =>
      joinParts(
        this.findTitle(productId) ?? this.t('syncReview.unknown'),
        this.formatProductQuantity(baseUnitsPer1000L, this.related[productId]),
      ),
    );
    return lines.join('\n') || this.t('common.none');
  }
}
