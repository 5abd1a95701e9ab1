import { findSpendingCategory } from "@dinkhata/domain/categories/classifyCategory";

import { countBalanceMatches, readMinorUnits, toMinorUnits } from "./balanceChanges";
import { type ColumnMapping, getCell, type SignRule } from "./columnMapping";
import { SAMPLE_SIZE } from "./selectColumn";
import { collectSigns, createMoneyReader } from "../rows/createMoneyReader";
import type { StatementTable, TableColumn } from "../table/readTable";

const MONEY_IN_WORDING =
    /\b(?:salary|refund|reversal|cashback|dividend|int\.? ?pd|received|thank you|cr|credited|deposit|by transfer)\b/i;
const MONEY_OUT_WORDING =
    /\b(?:pos|atm|p2m|ecom|purchase|paid|sent|dr|debited|withdrawal|fee|charges?|to transfer)\b/i;
const CARD_STATEMENT_WORDING =
    /credit limit|(?:amount|payment) due|card ?(?:member|holder|no\b|number|statement)|(?:payment|received|autopay)\W+thank/i;

/** Each score is positive where it supports the directions that a mapping gives, and negative against them. */
interface DirectionEvidence {
    balanceScore: number;
    wordingScore: number;
    /** Most rows of a statement are money out. */
    majorityScore: number;
}

function getWordingSign(description: string): number {
    if (MONEY_IN_WORDING.test(description)) return 1;
    return MONEY_OUT_WORDING.test(description) || findSpendingCategory(description) ? -1 : 0;
}

function collectEvidence(
    table: StatementTable,
    mapping: ColumnMapping,
    balance?: TableColumn,
): DirectionEvidence {
    const dataRows = table.dataRows.slice(0, SAMPLE_SIZE);
    const readMoney = createMoneyReader({ ...table, dataRows }, mapping);
    let [wordingScore, majorityScore] = [0, 0];
    const amounts = dataRows.map(({ cells }) => {
        const money = readMoney(cells);
        const amount = "cause" in money ? 0 : toMinorUnits(money.amount, money.direction === "out");
        wordingScore += Math.sign(amount) * getWordingSign(getCell(cells, mapping, "description"));
        majorityScore -= Math.sign(amount);
        return amount;
    });
    const balances = balance ? readMinorUnits(table, balance) : [];
    const negatedAmounts = amounts.map((amount) => -amount);
    const balanceScore =
        countBalanceMatches(balances, amounts) - countBalanceMatches(balances, negatedAmounts);
    return { balanceScore, wordingScore, majorityScore };
}

function isCardStatement({ outsideRows, dataRows }: StatementTable): boolean {
    const rows = [...outsideRows, ...dataRows].slice(0, SAMPLE_SIZE);
    return rows.some(({ cells }) => CARD_STATEMENT_WORDING.test(cells.join(" ")));
}

/** Returns the usual rule for the signs that occur and, unless Dr, Cr or "+" settles it, the reverse rule. */
function listSignRules(table: StatementTable, mapping: ColumnMapping): [usual: SignRule, reverse?: SignRule] {
    const signs = collectSigns(table, mapping);
    if (signs.has("credit"))
        return [signs.has("minus") && !signs.has("none") ? "negativeOut" : "positiveOut"];
    if (signs.has("debit")) return ["negativeOut"];
    if (signs.has("minus")) return ["negativeOut", "positiveOut"];
    return signs.has("plus") ? ["unsignedOut"] : ["positiveOut", "negativeOut"];
}

/** Completes `mapping` with the sign, or the order of the debit and credit columns, that the rows support. */
export function suggestDirections(
    table: StatementTable,
    mapping: ColumnMapping,
    balance?: TableColumn,
): ColumnMapping {
    if (mapping.amountLayout === "debitCredit") {
        const { debit, credit } = mapping.columns;
        const { balanceScore, wordingScore, majorityScore } = collectEvidence(table, mapping, balance);
        const isLabelled = table.columns.some(({ role }) => role === "debit" || role === "credit");
        // A card's balance rises with a debit, so the balance alone does not overrule a header.
        const isSwapped = isLabelled
            ? balanceScore < 0 && wordingScore <= 0 && wordingScore + majorityScore < 0
            : ((isCardStatement(table) ? 0 : balanceScore) || wordingScore || majorityScore) < 0;
        return isSwapped
            ? { ...mapping, columns: { ...mapping.columns, debit: credit, credit: debit } }
            : mapping;
    }

    const [usualRule, reverseRule] = listSignRules(table, mapping);
    const usualMapping = { ...mapping, signRule: usualRule };
    if (!reverseRule) return usualMapping;
    const { balanceScore, wordingScore, majorityScore } = collectEvidence(table, usualMapping, balance);
    // Wording alone is weak evidence: "Maid salary" is money out.
    const isReversed = isCardStatement(table)
        ? wordingScore + majorityScore < 0
        : balanceScore < 0 || (balanceScore === 0 && wordingScore < 0 && majorityScore < 0);
    return isReversed ? { ...mapping, signRule: reverseRule } : usualMapping;
}
