import { Fragment, useDeferredValue, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { isSuitedToRole, listOptionRoles } from '@application/guide/role-filters';
import type { OptionChoice } from '@domain/conversion/list-options';
import type { Preferences } from '@domain/diet/preferences';
import type { GuideIngredient } from '@domain/guide/guide-schema';
import { capitalizeText } from '@domain/text/format-text';
import { useGuideStore } from '@presentation/app/app-context';
import { Notice } from '@presentation/components/notice';
import { SafetyBanner } from '@presentation/components/recipe/safety-banner';
import { SectionHeading } from '@presentation/components/section-heading';
import { FilterChips } from '@presentation/screens/guide/filter-chips';
import { PAGE_MARGIN } from '@presentation/theme/metrics';

import { SubstitutionCard } from './substitution-card';

/** These fill the screen. The rest mount after the first paint, so that the screen opens at once. */
const INITIAL_CARD_COUNT = 3;

interface OptionListProps {
  ingredient: GuideIngredient;
  /** Conflicting choices come last. */
  choices: readonly OptionChoice[];
  preferences: Preferences;
}

export function OptionList({ ingredient, choices, preferences }: OptionListProps): ReactElement {
  const index = useGuideStore((state) => state.index);
  const [roleId, setRoleId] = useState<string | null>(null);
  const cardCount = useDeferredValue(choices.length, INITIAL_CARD_COUNT);
  const roles = listOptionRoles(ingredient, index);
  const suitedChoices = choices.filter(({ option }) => isSuitedToRole(option, roleId));
  const firstConflictIndex = suitedChoices.findIndex(({ conflictTags }) => conflictTags.length > 0);
  return (
    <>
      {roles.length > 1 && (
        <FilterChips
          label="Use"
          unfilteredLabel="Any use"
          filters={roles.map(({ id, label }) => ({ id, label: capitalizeText(label) }))}
          selectedId={roleId}
          onSelect={setRoleId}
        />
      )}
      {firstConflictIndex === 0 && (
        <Notice tone="warning" message="None of these swaps fits your diet." />
      )}
      {suitedChoices.slice(0, cardCount).map((choice, choiceIndex) => (
        <Fragment key={choice.option.id}>
          {choiceIndex === firstConflictIndex && <SectionHeading title="Not for your diet" />}
          <SubstitutionCard ingredient={ingredient} choice={choice} preferences={preferences} />
        </Fragment>
      ))}
      <SafetyBanner style={styles.banner} />
    </>
  );
}

const styles = StyleSheet.create({ banner: { marginHorizontal: -PAGE_MARGIN } });
