// Generated from backend/openapi.json by `npm run generate:api`. Do not edit.

export interface paths {
    "/account": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get the signed-in account and its Pro status. */
        get: operations["getAccount"];
        put?: never;
        post?: never;
        /** Delete the account with its records, feedback and sessions. */
        delete: operations["deleteAccount"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/account/export": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Download all data of the account. */
        get: operations["exportAccount"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/login": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Sign in. */
        post: operations["logIn"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/logout": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Revoke the token of this request. */
        post: operations["logOut"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/signup": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Create an account and sign in. */
        post: operations["signUp"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/feedback": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Store a feedback message and mail it to the operator. */
        post: operations["sendFeedback"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/health": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Check that the server reaches its database. */
        get: operations["getHealth"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/place/{place_id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * Get the details of a place.
         * @description `place_id` is `lat,lon` to four decimals, plus `,Wikipedia title` for a landmark.
         */
        get: operations["getPlace"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/pro/redeem": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Redeem a single-use Pro code. */
        post: operations["redeemCode"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/sync": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Push changed records and pull the next page of changes. */
        post: operations["syncRecords"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/weather": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get the weather of one day at one place. Requires Pro. */
        get: operations["getWeather"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
}
export type webhooks = Record<string, never>;
export interface components {
    schemas: {
        /** AccountExport */
        AccountExport: {
            account: components["schemas"]["AccountResponse"];
            /**
             * Accountcreatedat
             * Format: date-time
             */
            accountCreatedAt: string;
            /** Feedback */
            feedback: components["schemas"]["ExportedFeedback"][];
            /** Procodes */
            proCodes: components["schemas"]["ExportedProCode"][];
            /** Records */
            records: components["schemas"]["SyncRecord"][];
        };
        /** AccountResponse */
        AccountResponse: {
            /** Lastsyncat */
            lastSyncAt: string | null;
            /** Prountil */
            proUntil: string | null;
            /**
             * Userid
             * Format: uuid
             */
            userId: string;
            /** Username */
            username: string;
        };
        /**
         * Attribution
         * @description A credit that the app must show, as a link, beside the data.
         */
        Attribution: {
            /** License */
            license: string;
            /** Name */
            name: string;
            /** Url */
            url: string;
        };
        /** AwardData */
        AwardData: {
            /** Earnedat */
            earnedAt: string | null;
            /** Key */
            key: string;
            kind: components["schemas"]["AwardKind"];
            /** Tripid */
            tripId: string | null;
        };
        /** @enum {string} */
        AwardKind: "country" | "city" | "landmark";
        /** AwardRecord */
        AwardRecord: {
            data: components["schemas"]["AwardData"];
            /**
             * Deleted
             * @constant
             */
            deleted: false;
            /**
             * Id
             * @description `<data.kind>:<data.key>`
             */
            id: string;
            /**
             * Kind
             * @constant
             */
            kind: "award";
            /**
             * Updatedat
             * Format: date-time
             */
            updatedAt: string;
        };
        /** BookData */
        BookData: {
            /** Pages */
            pages: components["schemas"]["BookPage"][];
            /** Tripid */
            tripId: string;
        };
        /** BookPage */
        BookPage: {
            /** Caption */
            caption: string;
            layout: components["schemas"]["PageLayout"];
            /** Photoids */
            photoIds: string[];
            style: components["schemas"]["PhotoStyle"];
        };
        /** BookRecord */
        BookRecord: {
            data: components["schemas"]["BookData"];
            /**
             * Deleted
             * @constant
             */
            deleted: false;
            /** Id */
            id: string;
            /**
             * Kind
             * @constant
             */
            kind: "book";
            /**
             * Updatedat
             * Format: date-time
             */
            updatedAt: string;
        };
        /** DirectoryDetails */
        DirectoryDetails: {
            /**
             * Admissionfee
             * @description A price such as `18 EUR`, or `yes` or `no`.
             */
            admissionFee: string | null;
            /**
             * Cuisine
             * @description A comma-separated list such as `pizza, ice cream`.
             */
            cuisine: string | null;
            /** Phone */
            phone: string | null;
            /**
             * Wheelchairaccess
             * @description Usually `yes`, `limited` or `no`.
             */
            wheelchairAccess: string | null;
        };
        /**
         * ErrorCode
         * @enum {string}
         */
        ErrorCode: "bad_request" | "code_already_used" | "code_not_found" | "database_unavailable" | "internal_error" | "invalid_credentials" | "method_not_allowed" | "not_found" | "payload_too_large" | "pro_required" | "rate_limited" | "record_limit_exceeded" | "sign_in_required" | "unauthorized" | "unsupported_media_type" | "upstream_unavailable" | "username_taken" | "validation_failed" | "weather_not_found";
        /** ErrorResponse */
        ErrorResponse: {
            code: components["schemas"]["ErrorCode"];
            /** Message */
            message: string;
        };
        /** ExportedFeedback */
        ExportedFeedback: {
            /**
             * Createdat
             * Format: date-time
             */
            createdAt: string;
            /** Diagnostics */
            diagnostics: string | null;
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Text */
            text: string;
        };
        /** ExportedProCode */
        ExportedProCode: {
            /** Code */
            code: string;
            /** Durationdays */
            durationDays: number;
            /**
             * Redeemedat
             * Format: date-time
             */
            redeemedAt: string;
        };
        /** FeedbackRequest */
        FeedbackRequest: {
            /**
             * Id
             * Format: uuid
             * @description A repeated id is stored only once.
             */
            id?: string;
            /** Text */
            text: string;
        };
        /** FeedbackResponse */
        FeedbackResponse: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
        };
        /** HealthResponse */
        HealthResponse: {
            /**
             * Status
             * @constant
             */
            status: "ok";
        };
        /** LoginRequest */
        LoginRequest: {
            /** Password */
            password: string;
            /** Username */
            username: string;
        };
        /** @enum {string} */
        PageLayout: "one" | "two" | "four" | "map";
        /** @enum {string} */
        PhotoStyle: "normal" | "bw" | "sepia";
        /** PinData */
        PinData: {
            /** Lat */
            lat: number;
            /** Lon */
            lon: number;
            /** Name */
            name: string;
            /** Note */
            note: string;
        };
        /** PinRecord */
        PinRecord: {
            data: components["schemas"]["PinData"];
            /**
             * Deleted
             * @constant
             */
            deleted: false;
            /** Id */
            id: string;
            /**
             * Kind
             * @constant
             */
            kind: "pin";
            /**
             * Updatedat
             * Format: date-time
             */
            updatedAt: string;
        };
        /** PlaceResponse */
        PlaceResponse: {
            /** Address */
            address: string | null;
            /** Articlesummary */
            articleSummary: string | null;
            /** Articletitle */
            articleTitle: string | null;
            /** Articleurl */
            articleUrl: string | null;
            /** Attributions */
            attributions: components["schemas"]["Attribution"][];
            /** @description Null without Pro. */
            directory: components["schemas"]["DirectoryDetails"] | null;
            /**
             * Fetchedat
             * Format: date-time
             */
            fetchedAt: string;
            /**
             * Iscomplete
             * @description False if a source failed, so fields may be missing.
             */
            isComplete: boolean;
            /**
             * Name
             * @description Null if no notable place is at the coordinates.
             */
            name: string | null;
            /**
             * Openinghours
             * @description In OpenStreetMap's `opening_hours` syntax.
             */
            openingHours: string | null;
            /** Placeid */
            placeId: string;
            /**
             * Rating
             * @description From 0 to 5.
             */
            rating: number | null;
            /** Ratingcount */
            ratingCount: number | null;
            /**
             * Website
             * @description Always an http or https URL.
             */
            website: string | null;
        };
        /** @enum {string} */
        RecordKind: "trip" | "stop" | "tripPhoto" | "pin" | "book" | "award";
        /** RedeemRequest */
        RedeemRequest: {
            /**
             * Code
             * @description 8 to 16 letters or digits. Case, spaces and hyphens are ignored.
             */
            code: string;
        };
        /** RedeemResponse */
        RedeemResponse: {
            /**
             * Prountil
             * Format: date-time
             */
            proUntil: string;
        };
        /** RejectedRecord */
        RejectedRecord: {
            /** Id */
            id: string;
            /** Kind */
            kind: string;
            /** Message */
            message: string;
        };
        /** SessionResponse */
        SessionResponse: {
            account: components["schemas"]["AccountResponse"];
            /** Token */
            token: string;
        };
        /** SignupRequest */
        SignupRequest: {
            /** Password */
            password: string;
            /**
             * Username
             * @description Letters, digits, dots, underscores and hyphens. Unique ignoring case.
             */
            username: string;
        };
        /** StopData */
        StopData: {
            /**
             * Arrivedat
             * Format: date-time
             */
            arrivedAt: string;
            /** City */
            city: string | null;
            /** Countrycode */
            countryCode: string | null;
            /** Intransit */
            inTransit: boolean;
            /** Isincity */
            isInCity: boolean;
            /** Isnamecustom */
            isNameCustom: boolean;
            /** Lat */
            lat: number;
            /**
             * Leftat
             * Format: date-time
             */
            leftAt: string;
            /** Lon */
            lon: number;
            /** Name */
            name: string;
            /** Placeid */
            placeId: string | null;
            /** Tripid */
            tripId: string;
            /** Utcoffsetminutes */
            utcOffsetMinutes: number;
        };
        /** StopRecord */
        StopRecord: {
            data: components["schemas"]["StopData"];
            /**
             * Deleted
             * @constant
             */
            deleted: false;
            /** Id */
            id: string;
            /**
             * Kind
             * @constant
             */
            kind: "stop";
            /**
             * Updatedat
             * Format: date-time
             */
            updatedAt: string;
        };
        SyncRecord: components["schemas"]["TripRecord"] | components["schemas"]["StopRecord"] | components["schemas"]["TripPhotoRecord"] | components["schemas"]["PinRecord"] | components["schemas"]["BookRecord"] | components["schemas"]["AwardRecord"] | components["schemas"]["Tombstone"];
        /** SyncRequest */
        SyncRequest: {
            /**
             * Cursor
             * @description The cursor of the previous reply, or null to pull everything.
             */
            cursor: string | null;
            /** Deviceid */
            deviceId: string;
            /** Records */
            records: components["schemas"]["SyncRecord"][];
        };
        /** SyncResponse */
        SyncResponse: {
            /** Cursor */
            cursor: string;
            /** Hasmore */
            hasMore: boolean;
            /** Records */
            records: components["schemas"]["SyncRecord"][];
            /** Rejected */
            rejected: components["schemas"]["RejectedRecord"][];
            /**
             * Servertime
             * Format: date-time
             */
            serverTime: string;
        };
        /**
         * Tombstone
         * @description A deleted record of any kind.
         */
        Tombstone: {
            /**
             * Data
             * @default null
             */
            data: null;
            /**
             * Deleted
             * @constant
             */
            deleted: true;
            /** Id */
            id: string;
            kind: components["schemas"]["RecordKind"];
            /**
             * Updatedat
             * Format: date-time
             */
            updatedAt: string;
        };
        /** TripData */
        TripData: {
            /** Coverphotoid */
            coverPhotoId: string | null;
            /**
             * Createdat
             * Format: date-time
             */
            createdAt: string;
            /**
             * Enddate
             * Format: date
             */
            endDate: string;
            /**
             * Startdate
             * Format: date
             */
            startDate: string;
            /** Title */
            title: string;
        };
        /** TripPhotoData */
        TripPhotoData: {
            /** Assetid */
            assetId: string;
            /** Caption */
            caption: string;
            /** Height */
            height: number;
            /** Hidden */
            hidden: boolean;
            /** Isvideo */
            isVideo: boolean;
            /** Lat */
            lat: number;
            /** Lon */
            lon: number;
            /**
             * Takenat
             * Format: date-time
             */
            takenAt: string;
            /** Tripid */
            tripId: string;
            /** Width */
            width: number;
        };
        /** TripPhotoRecord */
        TripPhotoRecord: {
            data: components["schemas"]["TripPhotoData"];
            /**
             * Deleted
             * @constant
             */
            deleted: false;
            /** Id */
            id: string;
            /**
             * Kind
             * @constant
             */
            kind: "tripPhoto";
            /**
             * Updatedat
             * Format: date-time
             */
            updatedAt: string;
        };
        /** TripRecord */
        TripRecord: {
            data: components["schemas"]["TripData"];
            /**
             * Deleted
             * @constant
             */
            deleted: false;
            /** Id */
            id: string;
            /**
             * Kind
             * @constant
             */
            kind: "trip";
            /**
             * Updatedat
             * Format: date-time
             */
            updatedAt: string;
        };
        /** WeatherResponse */
        WeatherResponse: {
            attribution: components["schemas"]["Attribution"];
            /**
             * Code
             * @description WMO code of the day's most severe weather.
             */
            code: number;
            /**
             * Date
             * Format: date
             */
            date: string;
            /**
             * Isfinal
             * @description False for a recent day, whose values can still change.
             */
            isFinal: boolean;
            /**
             * Lat
             * @description Rounded to two decimals.
             */
            lat: number;
            /**
             * Lon
             * @description Rounded to two decimals.
             */
            lon: number;
            /**
             * Tmax
             * @description Degrees Celsius.
             */
            tMax: number;
            /**
             * Tmin
             * @description Degrees Celsius.
             */
            tMin: number;
        };
    };
    responses: never;
    parameters: never;
    requestBodies: never;
    headers: never;
    pathItems: never;
}
export type AccountExport = components['schemas']['AccountExport'];
export type AccountResponse = components['schemas']['AccountResponse'];
export type Attribution = components['schemas']['Attribution'];
export type AwardData = components['schemas']['AwardData'];
export type AwardKind = components['schemas']['AwardKind'];
export type AwardRecord = components['schemas']['AwardRecord'];
export type BookData = components['schemas']['BookData'];
export type BookPage = components['schemas']['BookPage'];
export type BookRecord = components['schemas']['BookRecord'];
export type DirectoryDetails = components['schemas']['DirectoryDetails'];
export type ErrorCode = components['schemas']['ErrorCode'];
export type ErrorResponse = components['schemas']['ErrorResponse'];
export type ExportedFeedback = components['schemas']['ExportedFeedback'];
export type ExportedProCode = components['schemas']['ExportedProCode'];
export type FeedbackRequest = components['schemas']['FeedbackRequest'];
export type FeedbackResponse = components['schemas']['FeedbackResponse'];
export type HealthResponse = components['schemas']['HealthResponse'];
export type LoginRequest = components['schemas']['LoginRequest'];
export type PageLayout = components['schemas']['PageLayout'];
export type PhotoStyle = components['schemas']['PhotoStyle'];
export type PinData = components['schemas']['PinData'];
export type PinRecord = components['schemas']['PinRecord'];
export type PlaceResponse = components['schemas']['PlaceResponse'];
export type RecordKind = components['schemas']['RecordKind'];
export type RedeemRequest = components['schemas']['RedeemRequest'];
export type RedeemResponse = components['schemas']['RedeemResponse'];
export type RejectedRecord = components['schemas']['RejectedRecord'];
export type SessionResponse = components['schemas']['SessionResponse'];
export type SignupRequest = components['schemas']['SignupRequest'];
export type StopData = components['schemas']['StopData'];
export type StopRecord = components['schemas']['StopRecord'];
export type SyncRecord = components['schemas']['SyncRecord'];
export type SyncRequest = components['schemas']['SyncRequest'];
export type SyncResponse = components['schemas']['SyncResponse'];
export type Tombstone = components['schemas']['Tombstone'];
export type TripData = components['schemas']['TripData'];
export type TripPhotoData = components['schemas']['TripPhotoData'];
export type TripPhotoRecord = components['schemas']['TripPhotoRecord'];
export type TripRecord = components['schemas']['TripRecord'];
export type WeatherResponse = components['schemas']['WeatherResponse'];
export type $defs = Record<string, never>;
export interface operations {
    getAccount: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["AccountResponse"];
                };
            };
            /** @description Authentication error */
            401: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    deleteAccount: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Authentication error */
            401: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    exportAccount: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["AccountExport"];
                };
            };
            /** @description Authentication error */
            401: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    logIn: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["LoginRequest"];
            };
        };
        responses: {
            /** @description Successful response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["SessionResponse"];
                };
            };
            /** @description Malformed body */
            400: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Unauthorized */
            401: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Body too large */
            413: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Validation error */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Too Many Requests */
            429: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    logOut: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Authentication error */
            401: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    signUp: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["SignupRequest"];
            };
        };
        responses: {
            /** @description Successful response */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["SessionResponse"];
                };
            };
            /** @description Malformed body */
            400: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Conflict */
            409: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Body too large */
            413: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Validation error */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Too Many Requests */
            429: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    sendFeedback: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["FeedbackRequest"];
                "application/x-www-form-urlencoded": components["schemas"]["FeedbackRequest"];
                "multipart/form-data": {
                    /**
                     * Format: binary
                     * @description A UTF-8 text file of at most 256 KB.
                     */
                    diagnostics?: string;
                    /**
                     * Id
                     * Format: uuid
                     * @description A repeated id is stored only once.
                     */
                    id?: string;
                    /** Text */
                    text: string;
                };
            };
        };
        responses: {
            /** @description Successful response */
            202: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["FeedbackResponse"];
                };
            };
            /** @description Malformed body */
            400: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Authentication error */
            401: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Body too large */
            413: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Unsupported Media Type */
            415: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Validation error */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Too Many Requests */
            429: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    getHealth: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["HealthResponse"];
                };
            };
            /** @description Service Unavailable */
            503: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    getPlace: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                place_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PlaceResponse"];
                };
            };
            /** @description Authentication error */
            401: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Not found */
            404: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Malformed place id */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Too Many Requests */
            429: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description No source answered */
            503: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    redeemCode: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["RedeemRequest"];
            };
        };
        responses: {
            /** @description Successful response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["RedeemResponse"];
                };
            };
            /** @description Malformed body */
            400: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Authentication error */
            401: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Forbidden */
            403: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Not Found */
            404: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Conflict */
            409: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Body too large */
            413: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Validation error */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Too Many Requests */
            429: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    syncRecords: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["SyncRequest"];
            };
        };
        responses: {
            /** @description Successful response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["SyncResponse"];
                };
            };
            /** @description Malformed body */
            400: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Authentication error */
            401: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Conflict */
            409: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Body too large */
            413: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Validation error */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    getWeather: {
        parameters: {
            query: {
                lat: number;
                lon: number;
                date: string;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["WeatherResponse"];
                };
            };
            /** @description Authentication error */
            401: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Forbidden */
            403: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Not Found */
            404: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Validation error */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Too Many Requests */
            429: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Service Unavailable */
            503: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
}
