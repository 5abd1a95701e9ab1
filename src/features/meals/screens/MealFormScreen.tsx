import Link from "lucide-react-native/icons/link";
import Trash from "lucide-react-native/icons/trash";
import { type ReactElement, useRef, useState } from "react";
import type { ScrollView, TextInput } from "react-native";

import { getTransactionTitle } from "@dinkhata/domain/categories/category";
import { MAX_MEAL_DESCRIPTION_LENGTH } from "@dinkhata/domain/limits";
import { type AmountError, parseAmount, trimZeroFraction } from "@dinkhata/domain/money/amount";
import { MEAL_TYPES } from "@dinkhata/domain/schemas/meal";
import { formatTimeOfDay } from "@dinkhata/domain/time/formatTime";
import { toLocalTime } from "@dinkhata/domain/time/localDay";

import { AmountField } from "../../../components/AmountField";
import { Button } from "../../../components/Button";
import { Chip } from "../../../components/Chip";
import { ChipRow } from "../../../components/ChipRow";
import { DateTimeField, getFutureDateError } from "../../../components/DateTimeField";
import { Dialog } from "../../../components/Dialog";
import { FormField } from "../../../components/FormField";
import { Notice } from "../../../components/Notice";
import { Sheet } from "../../../components/Sheet";
import { useShowSnackbar } from "../../../components/SnackbarProvider";
import { TextField } from "../../../components/TextField";
import { UnsavedChangesGuard } from "../../../components/UnsavedChangesGuard";
import { useAsyncAction } from "../../../components/useAsyncAction";
import { useDependencies } from "../../../dependencies/DependenciesContext";
import { useRuntime, useSettings } from "../../../runtime/RuntimeContext";
import { findLinkedExpense, isOwnedByMeal } from "../../../state/mealLink";
import type { StoredTransaction } from "../../../state/transactionRecords";
import { deleteMeal, findLinkablePayment, saveMeal } from "../services/mealActions";
import { MEAL_TYPE_LABELS, suggestMealType } from "../services/mealTypes";

export type MealFormParams = { mealId: string } | undefined;

export function MealFormScreen({ route: { params } }: { route: { params?: MealFormParams } }): ReactElement {
    const runtime = useRuntime();
    const settings = useSettings();
    const { clock, playHaptic } = useDependencies();
    const showSnackbar = useShowSnackbar();
    const scrollRef = useRef<ScrollView>(null);
    const costRef = useRef<TextInput>(null);

    const [meal] = useState(() => params && runtime.stores.meals.getState().findById(params.mealId));
    const [expense] = useState(
        () => meal && findLinkedExpense(runtime.stores.transactions.getState(), meal.id),
    );
    const [initialValues] = useState(() => ({
        type: meal?.type ?? suggestMealType(toLocalTime(clock.getNow(), clock.getTimezone())),
        description: meal?.description ?? "",
        eatenAt: meal?.eatenAt ?? clock.getNow().toISOString(),
        costText: trimZeroFraction(meal?.cost ?? ""),
    }));
    const [values, setValues] = useState(initialValues);
    const [costError, setCostError] = useState<AmountError>();
    const [offeredPayment, setOfferedPayment] = useState<StoredTransaction>();
    const [isSaved, setIsSaved] = useState(false);

    const { costText, ...fields } = values;
    const { amount: cost, error: parseError } = parseAmount(costText);
    const dateError = getFutureDateError(fields.eatenAt, clock.getNow());

    function changeValues(changes: Partial<typeof values>): void {
        setValues((current) => ({ ...current, ...changes }));
        setCostError(undefined);
    }

    const [storeMeal] = useAsyncAction(async ({ shouldLinkPayment }: { shouldLinkPayment: boolean }) => {
        setOfferedPayment(undefined);
        await saveMeal(runtime, { ...fields, cost }, { mealId: meal?.id, shouldLinkPayment });
        playHaptic("success");
        setIsSaved(true);
    });

    const [deleteAndClose] = useAsyncAction(async () => {
        if (!meal) return;
        showSnackbar({ text: "Meal deleted", onUndo: await deleteMeal(runtime, meal) });
        playHaptic("warning");
        setIsSaved(true);
    });

    function submitForm(): void {
        // A blank cost and a cost of 0 both mean that the meal was free.
        if (parseError && parseError !== "empty" && parseError !== "zero") {
            setCostError(parseError);
            return costRef.current?.focus();
        }
        if (dateError) return scrollRef.current?.scrollToEnd();
        const payment = expense ? undefined : findLinkablePayment(runtime, { ...fields, cost });
        if (payment) setOfferedPayment(payment);
        else if (!isSaved) storeMeal({ shouldLinkPayment: false });
    }

    return (
        <Sheet
            title={meal ? "Edit meal" : "Add meal"}
            scrollRef={scrollRef}
            footer={<Button label="Save" onPress={submitForm} />}
        >
            <FormField label="Meal">
                <ChipRow label="Meal" shouldWrap>
                    {MEAL_TYPES.map((type) => (
                        <Chip
                            key={type}
                            label={MEAL_TYPE_LABELS[type]}
                            isSelected={type === fields.type}
                            onPress={() => changeValues({ type })}
                        />
                    ))}
                </ChipRow>
            </FormField>
            <TextField
                label="What you ate"
                placeholder="Masala dosa and coffee"
                autoFocus={!meal}
                maxLength={MAX_MEAL_DESCRIPTION_LENGTH}
                enterKeyHint="next"
                value={fields.description}
                onChangeText={(description) => changeValues({ description })}
                onSubmitEditing={() => costRef.current?.focus()}
            />
            <AmountField
                ref={costRef}
                label="Cost (optional)"
                currency={(expense ?? settings).currency}
                value={costText}
                error={costError}
                onChangeText={(text) => changeValues({ costText: text })}
                onSubmitEditing={submitForm}
            />
            {expense && !isOwnedByMeal(expense) && (
                <Notice
                    icon={Link}
                >{`Linked to your payment “${getTransactionTitle(expense)}”. Changing the cost changes it too.`}</Notice>
            )}
            <DateTimeField
                label="Time"
                value={fields.eatenAt}
                error={dateError}
                onChange={(eatenAt) => changeValues({ eatenAt })}
            />
            {meal && <Button variant="danger" icon={Trash} label="Delete meal" onPress={deleteAndClose} />}
            {offeredPayment && (
                <Dialog
                    title="Is this the same payment?"
                    message={`“${getTransactionTitle(offeredPayment)}” at ${formatTimeOfDay(toLocalTime(offeredPayment.occurredAt, clock.getTimezone()))} has the same amount. Link it so the meal isn't counted twice.`}
                    actions={[
                        { label: "Link that payment", onPress: () => storeMeal({ shouldLinkPayment: true }) },
                        {
                            label: "Add a new expense",
                            variant: "tonal",
                            onPress: () => storeMeal({ shouldLinkPayment: false }),
                        },
                    ]}
                    onClose={() => setOfferedPayment(undefined)}
                />
            )}
            <UnsavedChangesGuard hasChanges={values !== initialValues} isSaved={isSaved} />
        </Sheet>
    );
}
