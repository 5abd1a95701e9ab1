declare module "*.css";

// Expo's global types would make these `any`.
declare namespace NodeJS {
    interface ProcessEnv {
        DATABASE_URL?: string;
        EXPO_PUBLIC_DEV_API_URL?: string;
        WEB_PORT?: string;
    }
}
