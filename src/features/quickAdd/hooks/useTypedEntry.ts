import { useState } from "react";

import type { Category } from "@dinkhata/domain/categories/category";
import { MAX_TYPED_TEXT_LENGTH } from "@dinkhata/domain/limits";
import type { TransactionDraft } from "@dinkhata/domain/schemas/transaction";
import { parseTransactionText } from "@dinkhata/domain/transactionText/parseTransactionText";

import { useSaveEntry } from "./useSaveEntry";
import { AMOUNT_ERROR_MESSAGES } from "../../../components/AmountField";
import { useAsyncAction } from "../../../components/useAsyncAction";
import { useRuntime } from "../../../runtime/RuntimeContext";
import { applyCategoryCorrection } from "../../../state/categoryCorrections";
import { applyCategoryChoice } from "../services/applyCategoryChoice";

interface TypedEntry {
    text: string;
    /** Undefined while the field is blank. */
    draft?: TransactionDraft;
    isCategoryChosen: boolean;
    error?: string;
    changeText: (text: string) => void;
    chooseCategory: (category: Category) => void;
    submitEntry: () => void;
}

export function useTypedEntry(): TypedEntry {
    const { stores, dependencies } = useRuntime();
    const saveEntry = useSaveEntry();
    const [text, setText] = useState("");
    const [chosenCategory, setChosenCategory] = useState<Category>();
    const [amountError, setAmountError] = useState<string>();
    const isTooLong = text.length > MAX_TYPED_TEXT_LENGTH;

    function buildDraft(): TransactionDraft {
        const { getNow, getTimezone } = dependencies.clock;
        const draft = parseTransactionText(text, { now: getNow(), timezone: getTimezone() });
        return chosenCategory
            ? applyCategoryChoice(draft, chosenCategory)
            : applyCategoryCorrection(stores.categoryCorrections.getState(), draft);
    }

    function changeText(value: string): void {
        setText(value);
        setAmountError(undefined);
        if (value.trim() === "") setChosenCategory(undefined);
    }

    const [submitEntry] = useAsyncAction(async () => {
        if (isTooLong) return;
        const { amount, ...draft } = buildDraft();
        if (amount === null) return setAmountError(AMOUNT_ERROR_MESSAGES.empty);
        await saveEntry(
            { ...draft, amount, source: "manual" },
            { isCategoryCorrection: chosenCategory !== undefined },
        );
        // Keeps whatever was typed for the next entry while this one was being stored.
        setText((current) => (current.startsWith(text) ? current.slice(text.length) : current));
        setChosenCategory(undefined);
    });

    return {
        text,
        draft: text.trim() === "" || isTooLong ? undefined : buildDraft(),
        isCategoryChosen: chosenCategory !== undefined,
        error: isTooLong ? `Keep it under ${MAX_TYPED_TEXT_LENGTH} characters` : amountError,
        changeText,
        chooseCategory: setChosenCategory,
        submitEntry,
    };
}
