import { baseApi as api } from "./baseApi";
export const addTagTypes = [
  "schedule",
  "bookings",
  "roster",
  "studios",
  "devices",
  "waitlist",
  "cards",
  "restore",
  "inbox",
  "media",
  "privacy",
  "auth",
  "pushTokens",
  "health",
] as const;
const injectedRtkApi = api
  .enhanceEndpoints({
    addTagTypes,
  })
  .injectEndpoints({
    endpoints: (build) => ({
      listSessions: build.query<ListSessionsApiResponse, ListSessionsApiArg>({
        query: (queryArg) => ({
          url: `/sessions`,
          params: {
            studioId: queryArg.studioId,
            date: queryArg.date,
          },
        }),
        providesTags: ["schedule"],
      }),
      getNextSession: build.query<
        GetNextSessionApiResponse,
        GetNextSessionApiArg
      >({
        query: (queryArg) => ({
          url: `/sessions/next`,
          params: {
            studioId: queryArg.studioId,
            title: queryArg.title,
          },
        }),
        providesTags: ["schedule"],
      }),
      getSession: build.query<GetSessionApiResponse, GetSessionApiArg>({
        query: (queryArg) => ({
          url: `/sessions/${encodeURIComponent(String(queryArg.id))}`,
        }),
        providesTags: ["schedule"],
      }),
      createBooking: build.mutation<
        CreateBookingApiResponse,
        CreateBookingApiArg
      >({
        query: (queryArg) => ({
          url: `/bookings`,
          method: "POST",
          body: queryArg.bookingRequest,
          headers: {
            "Idempotency-Key": queryArg["Idempotency-Key"],
          },
        }),
        invalidatesTags: ["bookings"],
      }),
      listBookings: build.query<ListBookingsApiResponse, ListBookingsApiArg>({
        query: (queryArg) => ({
          url: `/bookings`,
          params: {
            cursor: queryArg.cursor,
          },
        }),
        providesTags: ["bookings"],
      }),
      changeBooking: build.mutation<
        ChangeBookingApiResponse,
        ChangeBookingApiArg
      >({
        query: (queryArg) => ({
          url: `/bookings/${encodeURIComponent(String(queryArg.id))}`,
          method: "PUT",
          body: queryArg.bookingOrder,
        }),
        invalidatesTags: ["bookings"],
      }),
      cancelBooking: build.mutation<
        CancelBookingApiResponse,
        CancelBookingApiArg
      >({
        query: (queryArg) => ({
          url: `/bookings/${encodeURIComponent(String(queryArg.id))}/cancel`,
          method: "POST",
        }),
        invalidatesTags: ["bookings"],
      }),
      checkInTicket: build.mutation<
        CheckInTicketApiResponse,
        CheckInTicketApiArg
      >({
        query: (queryArg) => ({
          url: `/checkins`,
          method: "POST",
          body: queryArg.checkInRequest,
        }),
        invalidatesTags: ["roster"],
      }),
      undoCheckIn: build.mutation<UndoCheckInApiResponse, UndoCheckInApiArg>({
        query: (queryArg) => ({
          url: `/checkins/${encodeURIComponent(String(queryArg.scanId))}/undo`,
          method: "POST",
        }),
        invalidatesTags: ["roster"],
      }),
      getRoster: build.query<GetRosterApiResponse, GetRosterApiArg>({
        query: (queryArg) => ({
          url: `/trainer/roster`,
          params: {
            from: queryArg["from"],
            to: queryArg.to,
          },
        }),
        providesTags: ["roster"],
      }),
      recordPayment: build.mutation<
        RecordPaymentApiResponse,
        RecordPaymentApiArg
      >({
        query: (queryArg) => ({
          url: `/trainer/bookings/${encodeURIComponent(String(queryArg.id))}/payments`,
          method: "POST",
          body: queryArg.paymentRequest,
        }),
        invalidatesTags: ["roster"],
      }),
      listStudios: build.query<ListStudiosApiResponse, ListStudiosApiArg>({
        query: () => ({ url: `/studios` }),
        providesTags: ["studios"],
      }),
      listServices: build.query<ListServicesApiResponse, ListServicesApiArg>({
        query: (queryArg) => ({
          url: `/studios/${encodeURIComponent(String(queryArg.studioId))}/services`,
        }),
        providesTags: ["studios"],
      }),
      registerDevice: build.mutation<
        RegisterDeviceApiResponse,
        RegisterDeviceApiArg
      >({
        query: (queryArg) => ({
          url: `/devices`,
          method: "POST",
          body: queryArg.deviceRequest,
        }),
        invalidatesTags: ["devices"],
      }),
      updateDevice: build.mutation<UpdateDeviceApiResponse, UpdateDeviceApiArg>(
        {
          query: (queryArg) => ({
            url: `/devices/current`,
            method: "PATCH",
            body: queryArg.deviceUpdateRequest,
          }),
          invalidatesTags: ["devices"],
        },
      ),
      listWaitlistEntries: build.query<
        ListWaitlistEntriesApiResponse,
        ListWaitlistEntriesApiArg
      >({
        query: () => ({ url: `/waitlist` }),
        providesTags: ["waitlist"],
      }),
      joinWaitlist: build.mutation<JoinWaitlistApiResponse, JoinWaitlistApiArg>(
        {
          query: (queryArg) => ({
            url: `/waitlist`,
            method: "POST",
            body: queryArg.waitlistRequest,
          }),
          invalidatesTags: ["waitlist"],
        },
      ),
      leaveWaitlist: build.mutation<
        LeaveWaitlistApiResponse,
        LeaveWaitlistApiArg
      >({
        query: (queryArg) => ({
          url: `/waitlist/${encodeURIComponent(String(queryArg.id))}`,
          method: "DELETE",
        }),
        invalidatesTags: ["waitlist"],
      }),
      listCardProducts: build.query<
        ListCardProductsApiResponse,
        ListCardProductsApiArg
      >({
        query: () => ({ url: `/cards` }),
        providesTags: ["cards"],
      }),
      createPurchase: build.mutation<
        CreatePurchaseApiResponse,
        CreatePurchaseApiArg
      >({
        query: (queryArg) => ({
          url: `/cards/purchase`,
          method: "POST",
          body: queryArg.purchaseRequest,
          headers: {
            "Idempotency-Key": queryArg["Idempotency-Key"],
          },
        }),
        invalidatesTags: ["cards"],
      }),
      getPurchase: build.query<GetPurchaseApiResponse, GetPurchaseApiArg>({
        query: (queryArg) => ({
          url: `/cards/purchase/${encodeURIComponent(String(queryArg.ref))}`,
        }),
        providesTags: ["cards"],
      }),
      cancelPurchase: build.mutation<
        CancelPurchaseApiResponse,
        CancelPurchaseApiArg
      >({
        query: (queryArg) => ({
          url: `/cards/purchase/${encodeURIComponent(String(queryArg.ref))}/cancel`,
          method: "POST",
        }),
        invalidatesTags: ["cards"],
      }),
      listMemberCards: build.query<
        ListMemberCardsApiResponse,
        ListMemberCardsApiArg
      >({
        query: (queryArg) => ({
          url: `/member-cards`,
          params: {
            cursor: queryArg.cursor,
          },
        }),
        providesTags: ["cards"],
      }),
      listCreditEntries: build.query<
        ListCreditEntriesApiResponse,
        ListCreditEntriesApiArg
      >({
        query: (queryArg) => ({
          url: `/member-cards/${encodeURIComponent(String(queryArg.id))}/history`,
          params: {
            cursor: queryArg.cursor,
          },
        }),
        providesTags: ["cards"],
      }),
      requestRestoreCode: build.mutation<
        RequestRestoreCodeApiResponse,
        RequestRestoreCodeApiArg
      >({
        query: (queryArg) => ({
          url: `/restore/code`,
          method: "POST",
          body: queryArg.restoreCodeRequest,
        }),
        invalidatesTags: ["restore"],
      }),
      restoreRecords: build.mutation<
        RestoreRecordsApiResponse,
        RestoreRecordsApiArg
      >({
        query: (queryArg) => ({
          url: `/restore`,
          method: "POST",
          body: queryArg.restoreRequest,
        }),
        invalidatesTags: ["restore"],
      }),
      listThreads: build.query<ListThreadsApiResponse, ListThreadsApiArg>({
        query: () => ({ url: `/threads` }),
        providesTags: ["inbox"],
      }),
      openThread: build.mutation<OpenThreadApiResponse, OpenThreadApiArg>({
        query: (queryArg) => ({
          url: `/threads`,
          method: "POST",
          body: queryArg.threadRequest,
        }),
        invalidatesTags: ["inbox"],
      }),
      listMessages: build.query<ListMessagesApiResponse, ListMessagesApiArg>({
        query: (queryArg) => ({
          url: `/threads/${encodeURIComponent(String(queryArg.id))}/messages`,
          params: {
            cursor: queryArg.cursor,
          },
        }),
        providesTags: ["inbox"],
      }),
      sendMessage: build.mutation<SendMessageApiResponse, SendMessageApiArg>({
        query: (queryArg) => ({
          url: `/threads/${encodeURIComponent(String(queryArg.id))}/messages`,
          method: "POST",
          body: queryArg.messageRequest,
          headers: {
            "Idempotency-Key": queryArg["Idempotency-Key"],
          },
        }),
        invalidatesTags: ["inbox"],
      }),
      markThreadRead: build.mutation<
        MarkThreadReadApiResponse,
        MarkThreadReadApiArg
      >({
        query: (queryArg) => ({
          url: `/threads/${encodeURIComponent(String(queryArg.id))}/read`,
          method: "POST",
          body: queryArg.readReceiptRequest,
        }),
        invalidatesTags: ["inbox"],
      }),
      getMedia: build.query<GetMediaApiResponse, GetMediaApiArg>({
        query: (queryArg) => ({
          url: `/media/${encodeURIComponent(String(queryArg.messageId))}/${encodeURIComponent(String(queryArg.fileName))}`,
          params: {
            expires: queryArg.expires,
            signature: queryArg.signature,
          },
        }),
        providesTags: ["media"],
      }),
      getDeletionStatus: build.query<
        GetDeletionStatusApiResponse,
        GetDeletionStatusApiArg
      >({
        query: () => ({ url: `/deletion-request` }),
        providesTags: ["privacy"],
      }),
      requestDeletion: build.mutation<
        RequestDeletionApiResponse,
        RequestDeletionApiArg
      >({
        query: () => ({ url: `/deletion-request`, method: "PUT" }),
        invalidatesTags: ["privacy"],
      }),
      withdrawDeletionRequest: build.mutation<
        WithdrawDeletionRequestApiResponse,
        WithdrawDeletionRequestApiArg
      >({
        query: () => ({ url: `/deletion-request`, method: "DELETE" }),
        invalidatesTags: ["privacy"],
      }),
      logIn: build.mutation<LogInApiResponse, LogInApiArg>({
        query: (queryArg) => ({
          url: `/auth/login`,
          method: "POST",
          body: queryArg.loginRequest,
        }),
        invalidatesTags: ["auth"],
      }),
      refreshSignIn: build.mutation<
        RefreshSignInApiResponse,
        RefreshSignInApiArg
      >({
        query: () => ({ url: `/auth/refresh`, method: "POST" }),
        invalidatesTags: ["auth"],
      }),
      logOut: build.mutation<LogOutApiResponse, LogOutApiArg>({
        query: () => ({ url: `/auth/logout`, method: "POST" }),
        invalidatesTags: ["auth"],
      }),
      requestPasswordReset: build.mutation<
        RequestPasswordResetApiResponse,
        RequestPasswordResetApiArg
      >({
        query: (queryArg) => ({
          url: `/auth/password-reset`,
          method: "POST",
          body: queryArg.passwordResetRequest,
        }),
        invalidatesTags: ["auth"],
      }),
      saveDevicePushToken: build.mutation<
        SaveDevicePushTokenApiResponse,
        SaveDevicePushTokenApiArg
      >({
        query: (queryArg) => ({
          url: `/devices/current/push-token`,
          method: "PUT",
          body: queryArg.pushTokenRequest,
        }),
        invalidatesTags: ["pushTokens"],
      }),
      removeDevicePushToken: build.mutation<
        RemoveDevicePushTokenApiResponse,
        RemoveDevicePushTokenApiArg
      >({
        query: () => ({ url: `/devices/current/push-token`, method: "DELETE" }),
        invalidatesTags: ["pushTokens"],
      }),
      saveTrainerPushToken: build.mutation<
        SaveTrainerPushTokenApiResponse,
        SaveTrainerPushTokenApiArg
      >({
        query: (queryArg) => ({
          url: `/trainer/push-token`,
          method: "PUT",
          body: queryArg.pushTokenRequest,
        }),
        invalidatesTags: ["pushTokens"],
      }),
      removeTrainerPushToken: build.mutation<
        RemoveTrainerPushTokenApiResponse,
        RemoveTrainerPushTokenApiArg
      >({
        query: () => ({ url: `/trainer/push-token`, method: "DELETE" }),
        invalidatesTags: ["pushTokens"],
      }),
      getHealth: build.query<GetHealthApiResponse, GetHealthApiArg>({
        query: () => ({ url: `/health` }),
        providesTags: ["health"],
      }),
    }),
    overrideExisting: false,
  });
export { injectedRtkApi as api };
export type ListSessionsApiResponse =
  /** status 200 Successful Response */ ClassSessionResponse[];
export type ListSessionsApiArg = {
  studioId: string;
  date: string;
};
export type GetNextSessionApiResponse =
  /** status 200 Successful Response */ ClassSessionResponse;
export type GetNextSessionApiArg = {
  studioId: string;
  title: string;
};
export type GetSessionApiResponse =
  /** status 200 Successful Response */ ClassSessionResponse;
export type GetSessionApiArg = {
  id: string;
};
export type CreateBookingApiResponse =
  /** status 201 Successful Response */ BookingResponse;
export type CreateBookingApiArg = {
  "Idempotency-Key": string;
  bookingRequest: BookingRequest;
};
export type ListBookingsApiResponse =
  /** status 200 Successful Response */ BookingPage;
export type ListBookingsApiArg = {
  cursor?: string | null;
};
export type ChangeBookingApiResponse =
  /** status 200 Successful Response */ BookingResponse;
export type ChangeBookingApiArg = {
  id: string;
  bookingOrder: BookingOrder;
};
export type CancelBookingApiResponse =
  /** status 200 Successful Response */ BookingResponse;
export type CancelBookingApiArg = {
  id: string;
};
export type CheckInTicketApiResponse =
  /** status 200 Successful Response */ CheckInResponse;
export type CheckInTicketApiArg = {
  checkInRequest: CheckInRequest;
};
export type UndoCheckInApiResponse = unknown;
export type UndoCheckInApiArg = {
  scanId: string;
};
export type GetRosterApiResponse =
  /** status 200 Successful Response */ RosterResponse;
export type GetRosterApiArg = {
  from?: string | null;
  to?: string | null;
};
export type RecordPaymentApiResponse =
  /** status 201 Successful Response */ PaymentResponse;
export type RecordPaymentApiArg = {
  id: string;
  paymentRequest: PaymentRequest;
};
export type ListStudiosApiResponse =
  /** status 200 Successful Response */ StudioResponse[];
export type ListStudiosApiArg = void;
export type ListServicesApiResponse =
  /** status 200 Successful Response */ ServiceResponse[];
export type ListServicesApiArg = {
  studioId: string;
};
export type RegisterDeviceApiResponse =
  /** status 201 Successful Response */ DeviceResponse;
export type RegisterDeviceApiArg = {
  deviceRequest: DeviceRequest;
};
export type UpdateDeviceApiResponse = unknown;
export type UpdateDeviceApiArg = {
  deviceUpdateRequest: DeviceUpdateRequest;
};
export type ListWaitlistEntriesApiResponse =
  /** status 200 Successful Response */ WaitlistEntryResponse[];
export type ListWaitlistEntriesApiArg = void;
export type JoinWaitlistApiResponse =
  /** status 201 Successful Response */ WaitlistEntryResponse;
export type JoinWaitlistApiArg = {
  waitlistRequest: WaitlistRequest;
};
export type LeaveWaitlistApiResponse = unknown;
export type LeaveWaitlistApiArg = {
  id: string;
};
export type ListCardProductsApiResponse =
  /** status 200 Successful Response */ CardProductResponse[];
export type ListCardProductsApiArg = void;
export type CreatePurchaseApiResponse =
  /** status 201 Successful Response */ PurchaseResponse;
export type CreatePurchaseApiArg = {
  "Idempotency-Key": string;
  purchaseRequest: PurchaseRequest;
};
export type GetPurchaseApiResponse =
  /** status 200 Successful Response */ PurchaseResponse;
export type GetPurchaseApiArg = {
  ref: string;
};
export type CancelPurchaseApiResponse =
  /** status 200 Successful Response */ PurchaseResponse;
export type CancelPurchaseApiArg = {
  ref: string;
};
export type ListMemberCardsApiResponse =
  /** status 200 Successful Response */ MemberCardPage;
export type ListMemberCardsApiArg = {
  cursor?: string | null;
};
export type ListCreditEntriesApiResponse =
  /** status 200 Successful Response */ CreditEntryPage;
export type ListCreditEntriesApiArg = {
  id: string;
  cursor?: string | null;
};
export type RequestRestoreCodeApiResponse = unknown;
export type RequestRestoreCodeApiArg = {
  restoreCodeRequest: RestoreCodeRequest;
};
export type RestoreRecordsApiResponse =
  /** status 200 Successful Response */ RestoreResponse;
export type RestoreRecordsApiArg = {
  restoreRequest: RestoreRequest;
};
export type ListThreadsApiResponse =
  /** status 200 Successful Response */ ThreadResponse[];
export type ListThreadsApiArg = void;
export type OpenThreadApiResponse =
  /** status 200 Successful Response */ ThreadResponse;
export type OpenThreadApiArg = {
  threadRequest: ThreadRequest;
};
export type ListMessagesApiResponse =
  /** status 200 Successful Response */ MessagePage;
export type ListMessagesApiArg = {
  id: string;
  cursor?: string | null;
};
export type SendMessageApiResponse =
  /** status 201 Successful Response */ MessageResponse;
export type SendMessageApiArg = {
  id: string;
  "Idempotency-Key": string;
  messageRequest: MessageRequest;
};
export type MarkThreadReadApiResponse = unknown;
export type MarkThreadReadApiArg = {
  id: string;
  readReceiptRequest: ReadReceiptRequest;
};
export type GetMediaApiResponse =
  | /** status 200 The whole file */ Blob
  | /** status 206 The requested range */ Blob;
export type GetMediaApiArg = {
  messageId: string;
  fileName: MediaFileName;
  expires: number;
  signature: string;
};
export type GetDeletionStatusApiResponse =
  /** status 200 Successful Response */ DeletionStatusResponse;
export type GetDeletionStatusApiArg = void;
export type RequestDeletionApiResponse =
  /** status 200 Successful Response */ DeletionStatusResponse;
export type RequestDeletionApiArg = void;
export type WithdrawDeletionRequestApiResponse = unknown;
export type WithdrawDeletionRequestApiArg = void;
export type LogInApiResponse =
  /** status 200 Successful Response */ SignInResponse;
export type LogInApiArg = {
  loginRequest: LoginRequest;
};
export type RefreshSignInApiResponse =
  /** status 200 Successful Response */ SignInResponse;
export type RefreshSignInApiArg = void;
export type LogOutApiResponse = unknown;
export type LogOutApiArg = void;
export type RequestPasswordResetApiResponse = unknown;
export type RequestPasswordResetApiArg = {
  passwordResetRequest: PasswordResetRequest;
};
export type SaveDevicePushTokenApiResponse = unknown;
export type SaveDevicePushTokenApiArg = {
  pushTokenRequest: PushTokenRequest;
};
export type RemoveDevicePushTokenApiResponse = unknown;
export type RemoveDevicePushTokenApiArg = void;
export type SaveTrainerPushTokenApiResponse = unknown;
export type SaveTrainerPushTokenApiArg = {
  pushTokenRequest: PushTokenRequest;
};
export type RemoveTrainerPushTokenApiResponse = unknown;
export type RemoveTrainerPushTokenApiArg = void;
export type GetHealthApiResponse = /** status 200 Successful Response */ Health;
export type GetHealthApiArg = void;
export type ClassType = "group" | "kids" | "private";
export type ClassStatus = "scheduled" | "cancelled";
export type ClassSessionResponse = {
  id: string;
  studioId: string;
  type: ClassType;
  title: string;
  description: string;
  trainerId: string;
  trainerName: string;
  startsAt: string;
  durationMin: number;
  capacity: number;
  bookedCount: number;
  /** Capacity less the booked spots and waitlist holds. */
  spotsLeft: number;
  price: number;
  currency: "IDR";
  status: ClassStatus;
};
export type FieldError = {
  field: string;
  code: string;
};
export type ErrorResponse = {
  code: string;
  message: string;
  fields?: FieldError[] | null;
  spotsLeft?: number | null;
  total?: number | null;
  amountDue?: number | null;
  retryAfterSec?: number | null;
};
export type ServiceLineResponse = {
  serviceId: string;
  name: string;
  qty: number;
  unitPrice: number;
  /** True if the member card makes this line free. */
  included: boolean;
};
export type BookingStatus = "confirmed" | "cancelled" | "checked_in";
export type CancelledBy = "client" | "studio";
export type StudioResponse = {
  id: string;
  name: string;
  timezone: string;
  phone: string;
  address: string;
};
export type BookingResponse = {
  id: string;
  code: string;
  sessionId: string;
  name: string;
  phone: string;
  email: string;
  partySize: number;
  guestNames: string[];
  services: ServiceLineResponse[];
  classPrice: number;
  memberCardId: string | null;
  creditsUsed: number;
  total: number;
  /** Negative when the studio owes a refund. */
  amountDue: number;
  status: BookingStatus;
  cancelledBy: CancelledBy | null;
  checkedInAt: string | null;
  createdAt: string;
  session: ClassSessionResponse;
  studio: StudioResponse;
};
export type ServiceRequest = {
  serviceId: string;
  qty: number;
};
export type BookingRequest = {
  name: string;
  phone: string;
  email: string;
  sessionId: string;
  partySize: number;
  guestNames?: string[];
  services?: ServiceRequest[];
  memberCardId?: string | null;
  expectedTotal?: number | null;
  offerId?: string | null;
};
export type BookingPage = {
  items: BookingResponse[];
  nextCursor: string | null;
  /** The latest bookings that a restore moved from this phone to another. */
  movedBookingIds: string[];
};
export type BookingOrder = {
  sessionId: string;
  partySize: number;
  guestNames?: string[];
  services?: ServiceRequest[];
  memberCardId?: string | null;
  expectedTotal?: number | null;
};
export type CheckInResult =
  | "checked_in"
  | "already_checked_in"
  | "wrong_class"
  | "cancelled"
  | "unknown_ticket"
  | "too_early"
  | "too_late";
export type ScannedBooking = {
  id: string;
  name: string;
  partySize: number;
  /** Negative when the studio owes a refund. */
  amountDue: number;
};
export type CheckInResponse = {
  result: CheckInResult;
  checkedInAt: string | null;
  /** Null unless it belongs to the class. */
  booking: ScannedBooking | null;
};
export type CheckInRequest = {
  code: string;
  sessionId: string;
  /** A future time is clamped to now. */
  scannedAt: string;
  /** Random. A replay returns the first result. */
  scanId: string;
};
export type RosterBooking = {
  id: string;
  name: string;
  partySize: number;
  /** Negative when the studio owes a refund. */
  amountDue: number;
  code: string;
  /** Null after the client's data was erased. */
  phone: string | null;
  guestNames: string[];
  services: ServiceLineResponse[];
  creditsUsed: number;
  status: BookingStatus;
  checkedInAt: string | null;
  /** The scan that an undo of this check-in names. */
  scanId: string | null;
};
export type WaitlistStatus =
  "waiting" | "offered" | "booked" | "left" | "expired" | "class_cancelled";
export type RosterWaitlistEntry = {
  id: string;
  name: string;
  phone: string;
  partySize: number;
  status: WaitlistStatus;
  offerExpiresAt: string | null;
};
export type RosterClass = {
  id: string;
  studioId: string;
  type: ClassType;
  title: string;
  description: string;
  trainerId: string;
  trainerName: string;
  startsAt: string;
  durationMin: number;
  capacity: number;
  bookedCount: number;
  /** Capacity less the booked spots and waitlist holds. */
  spotsLeft: number;
  price: number;
  currency: "IDR";
  status: ClassStatus;
  studio: StudioResponse;
  /** People, not bookings. */
  checkedInCount: number;
  /** By name, cancelled ones included. */
  bookings: RosterBooking[];
  /** The open entries, earliest first. */
  waitlist: RosterWaitlistEntry[];
};
export type RosterResponse = {
  generatedAt: string;
  classes: RosterClass[];
};
export type PaymentResponse = {
  amountDue: number;
};
export type PaymentRequest = {
  amount: number;
  method: "cash" | "qris" | "transfer" | "bank_card";
  /** The amount due that the trainer saw, so that a repeat is refused. */
  expectedAmountDue: number;
};
export type ServiceResponse = {
  id: string;
  studioId: string;
  name: string;
  unitPrice: number;
  active: boolean;
};
export type DeviceResponse = {
  deviceToken: string;
};
export type Platform = "ios" | "android";
export type Language = "en" | "id";
export type DeviceRequest = {
  deviceId: string;
  platform: Platform;
  language?: Language;
};
export type DeviceUpdateRequest = {
  language: Language;
};
export type WaitlistEntryResponse = {
  id: string;
  partySize: number;
  status: WaitlistStatus;
  /** 1 for the first open entry of the class. */
  position: number;
  offerId: string | null;
  offerExpiresAt: string | null;
  session: ClassSessionResponse;
  studio: StudioResponse;
};
export type WaitlistRequest = {
  name: string;
  phone: string;
  email: string;
  sessionId: string;
  partySize: number;
};
export type IncludedService = {
  name: string;
  /** Studio names, or empty if every studio that offers the service includes it. */
  onlyAt: string[];
};
export type CardProductResponse = {
  name: string;
  credits: number;
  coveredClassTypes: ClassType[];
  includedServiceIds: string[];
  includedServices: IncludedService[];
  validDays: number;
  price: number;
  id: string;
  currency?: string;
};
export type PurchaseStatus =
  "pending" | "paid" | "declined" | "cancelled" | "lapsed";
export type CardStatus = "pending" | "active" | "expired" | "refunded";
export type MemberCardResponse = {
  name: string;
  credits: number;
  coveredClassTypes: ClassType[];
  includedServiceIds: string[];
  includedServices: IncludedService[];
  validDays: number;
  price: number;
  id: string;
  productId: string;
  ownerEmail: string | null;
  ownerPhone: string | null;
  creditsLeft: number;
  status: CardStatus;
  /** The first instant at which it is invalid. */
  expiresAt: string | null;
  /** Set while the card awaits payment at the studio: when it lapses. */
  payBy: string | null;
  paymentRef: string;
};
export type PurchaseResponse = {
  paymentRef: string;
  status: PurchaseStatus;
  /** Null if the purchase ended unpaid, or the card is now on another phone. */
  card: MemberCardResponse | null;
};
export type PurchaseRequest = {
  name: string;
  phone: string;
  email: string;
  productId: string;
  /** The store's receipt. Without it, the client pays at the studio. */
  receipt?: string | null;
};
export type MemberCardPage = {
  items: MemberCardResponse[];
  nextCursor: string | null;
};
export type LedgerReason =
  | "purchase"
  | "booking"
  | "booking_change"
  | "cancellation"
  | "adjustment"
  | "expiry_change"
  | "refund";
export type CreditEntryClass = {
  title: string;
  startsAt: string;
  timezone: string;
};
export type CreditEntryResponse = {
  id: string;
  creditChange: number;
  reason: LedgerReason;
  createdAt: string;
  newExpiresAt: string | null;
  session: CreditEntryClass | null;
};
export type CreditEntryPage = {
  items: CreditEntryResponse[];
  nextCursor: string | null;
};
export type RestoreCodeRequest = {
  email: string;
};
export type RestoreResponse = {
  cardCount: number;
  bookingCount: number;
  waitlistEntryCount: number;
};
export type RestoreRequest = {
  email: string;
  code: string;
};
export type Sender = "client" | "studio";
export type MessageKind = "text" | "video" | "voice";
export type TranscriptState = "none" | "pending" | "ready" | "failed";
export type MessageResponse = {
  id: string;
  threadId: string;
  from: Sender;
  kind: MessageKind;
  text: string | null;
  mediaUrl?: string | null;
  posterUrl?: string | null;
  durationSec: number | null;
  width: number | null;
  height: number | null;
  sentAt: string;
  transcript: string | null;
  transcriptState: TranscriptState;
  idempotencyKey: string | null;
};
export type ThreadResponse = {
  id: string;
  studioId: string;
  clientDeviceId: string;
  clientEmail: string | null;
  lastMessageAt: string;
  lastMessage: MessageResponse | null;
  unreadCount: number;
};
export type ThreadRequest = {
  studioId: string;
};
export type MessagePage = {
  items: MessageResponse[];
  nextCursor: string | null;
};
export type MessageRequest = {
  text: string;
};
export type ReadReceiptRequest = {
  messageId: string;
};
export type MediaFileName = "voice.m4a" | "video.mp4" | "poster.jpg";
export type DeletionStatusResponse = {
  requestedAt: string | null;
};
export type TrainerResponse = {
  id: string;
  name: string;
  email: string;
};
export type SignInResponse = {
  accessToken: string;
  refreshToken: string;
  trainer: TrainerResponse;
};
export type LoginRequest = {
  email: string;
  password: string;
};
export type PasswordResetRequest = {
  email: string;
};
export type PushTokenRequest = {
  token: string;
  platform: Platform;
};
export type Health = {
  status: "ok" | "degraded";
};
export const {
  useListSessionsQuery,
  useGetNextSessionQuery,
  useGetSessionQuery,
  useCreateBookingMutation,
  useListBookingsQuery,
  useChangeBookingMutation,
  useCancelBookingMutation,
  useCheckInTicketMutation,
  useUndoCheckInMutation,
  useGetRosterQuery,
  useRecordPaymentMutation,
  useListStudiosQuery,
  useListServicesQuery,
  useRegisterDeviceMutation,
  useUpdateDeviceMutation,
  useListWaitlistEntriesQuery,
  useJoinWaitlistMutation,
  useLeaveWaitlistMutation,
  useListCardProductsQuery,
  useCreatePurchaseMutation,
  useGetPurchaseQuery,
  useCancelPurchaseMutation,
  useListMemberCardsQuery,
  useListCreditEntriesQuery,
  useRequestRestoreCodeMutation,
  useRestoreRecordsMutation,
  useListThreadsQuery,
  useOpenThreadMutation,
  useListMessagesQuery,
  useSendMessageMutation,
  useMarkThreadReadMutation,
  useGetMediaQuery,
  useGetDeletionStatusQuery,
  useRequestDeletionMutation,
  useWithdrawDeletionRequestMutation,
  useLogInMutation,
  useRefreshSignInMutation,
  useLogOutMutation,
  useRequestPasswordResetMutation,
  useSaveDevicePushTokenMutation,
  useRemoveDevicePushTokenMutation,
  useSaveTrainerPushTokenMutation,
  useRemoveTrainerPushTokenMutation,
  useGetHealthQuery,
} = injectedRtkApi;
