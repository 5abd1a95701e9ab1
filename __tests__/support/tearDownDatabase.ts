import { dropTemporaryDatabase } from "../../dev/server/localDatabase";

export default function tearDownDatabase() {
    return dropTemporaryDatabase(process.env.TEST_DATABASE_URL);
}
