// Every screen and its deep link. A path must not start with one that the
// server answers itself: api, healthz, p, calendar or about.
import {appLinks} from '@group-fitness/domain/links';
import {
  EmailLinkScreen,
  ForgotPasswordScreen,
} from '../screens/account/AskForLink/AskForLinkScreen';
import {ChangeEmailScreen} from '../screens/account/ChangeEmail/ChangeEmailScreen';
import {ConfirmEmailScreen} from '../screens/account/ConfirmEmail/ConfirmEmailScreen';
import {DeleteAccountScreen} from '../screens/account/DeleteAccount/DeleteAccountScreen';
import {InboxScreen} from '../screens/account/Inbox/InboxScreen';
import {MagicLinkScreen} from '../screens/account/MagicLink/MagicLinkScreen';
import {
  ChangePasswordScreen,
  NewPasswordScreen,
} from '../screens/account/Password/PasswordScreen';
import {PlanScreen} from '../screens/account/Plan/PlanScreen';
import {SignInScreen} from '../screens/account/SignIn/SignInScreen';
import {SignUpScreen} from '../screens/account/SignUp/SignUpScreen';
import {AttendanceReportScreen} from '../screens/admin/AttendanceReport/AttendanceReportScreen';
import {ClassAttendanceScreen} from '../screens/admin/ClassAttendance/ClassAttendanceScreen';
import {CreateTribeScreen} from '../screens/admin/CreateTribe/CreateTribeScreen';
import {EditMixScreen} from '../screens/admin/EditMix/EditMixScreen';
import {MemberRecordScreen} from '../screens/admin/MemberRecord/MemberRecordScreen';
import {NewPollScreen} from '../screens/admin/NewPoll/NewPollScreen';
import {PollsScreen} from '../screens/admin/Polls/PollsScreen';
import {PostPhotoScreen} from '../screens/admin/PostPhoto/PostPhotoScreen';
import {ReportedPhotoScreen} from '../screens/admin/ReportedPhoto/ReportedPhotoScreen';
import {RequestsScreen} from '../screens/admin/Requests/RequestsScreen';
import {TribeAdminScreen} from '../screens/admin/TribeAdmin/TribeAdminScreen';
import {TribeSettingsScreen} from '../screens/admin/TribeSettings/TribeSettingsScreen';
import {CalendarFeedScreen} from '../screens/profile/CalendarFeed/CalendarFeedScreen';
import {EditProfileScreen} from '../screens/profile/EditProfile/EditProfileScreen';
import {OfferScreen} from '../screens/profile/Offer/OfferScreen';
import {ProfileScreen} from '../screens/profile/Profile/ProfileScreen';
import {PreviewScreen} from '../screens/profile/PublicProfile/PreviewScreen';
import {MonthScreen} from '../screens/progress/Month/MonthScreen';
import {ProgressScreen} from '../screens/progress/Progress/ProgressScreen';
import {EditWorkoutScreen} from '../screens/progress/Workout/EditWorkoutScreen';
import {LogWorkoutScreen} from '../screens/progress/Workout/LogWorkoutScreen';
import {ClassScreen} from '../screens/today/Class/ClassScreen';
import {TodayScreen} from '../screens/today/Today/TodayScreen';
import {AlbumScreen} from '../screens/tribe/Album/AlbumScreen';
import {BlockedPeopleScreen} from '../screens/tribe/BlockedPeople/BlockedPeopleScreen';
import {ComposeScreen} from '../screens/tribe/Compose/ComposeScreen';
import {JoinTribeScreen} from '../screens/tribe/JoinTribe/JoinTribeScreen';
import {MessagesScreen} from '../screens/tribe/Messages/MessagesScreen';
import {MyFeesScreen} from '../screens/tribe/MyFees/MyFeesScreen';
import {PollScreen} from '../screens/tribe/Poll/PollScreen';
import {TribeScreen} from '../screens/tribe/Tribe/TribeScreen';

export const homeTabs = {
  Today: {screen: TodayScreen, linking: ''},
  Progress: {screen: ProgressScreen, linking: 'progress'},
  Tribe: {screen: TribeScreen, linking: 'tribe'},
  Profile: {screen: ProfileScreen, linking: 'profile'},
};

export const signedOutScreens = {
  SignIn: {screen: SignInScreen, linking: 'sign-in'},
  SignUp: {screen: SignUpScreen, linking: 'sign-up'},
  EmailLink: {screen: EmailLinkScreen, linking: 'email-link'},
};

/** Shown whether or not anyone is signed in. */
export const openScreens = {
  MagicLink: {screen: MagicLinkScreen, linking: appLinks.magicLink},
  ForgotPassword: {screen: ForgotPasswordScreen, linking: 'forgot-password'},
};

/** These open over Home. */
export const signedInScreens = {
  // My account
  ConfirmEmail: {screen: ConfirmEmailScreen, linking: appLinks.confirmEmail},
  ChangePassword: {screen: ChangePasswordScreen, linking: 'password'},
  NewPassword: {screen: NewPasswordScreen, linking: 'new-password'},
  ChangeEmail: {screen: ChangeEmailScreen, linking: 'change-email'},
  EditProfile: {screen: EditProfileScreen, linking: 'edit-profile'},
  PublicProfile: {screen: PreviewScreen, linking: 'my-public-profile'},
  CalendarFeed: {screen: CalendarFeedScreen, linking: 'booked-classes-feed'},
  Inbox: {screen: InboxScreen, linking: 'inbox'},
  Plan: {screen: PlanScreen, linking: 'plan'},
  DeleteAccount: {screen: DeleteAccountScreen, linking: 'delete-account'},

  // Progress
  Month: {screen: MonthScreen, linking: 'months/:month'},
  LogWorkout: {screen: LogWorkoutScreen, linking: 'log-workout'},
  EditWorkout: {screen: EditWorkoutScreen, linking: 'workouts/:date/:id'},

  // Being in a tribe
  JoinTribe: {screen: JoinTribeScreen, linking: `${appLinks.invitation}?`},
  Messages: {screen: MessagesScreen, linking: 'messages'},
  Compose: {screen: ComposeScreen, linking: 'write/:kind/:id'},
  Polls: {screen: PollsScreen, linking: 'polls/:tribeId'},
  MyFees: {screen: MyFeesScreen, linking: 'my-fees'},
  BlockedPeople: {screen: BlockedPeopleScreen, linking: 'blocked-people'},

  // What a notice is about
  Class: {screen: ClassScreen, linking: 'classes/:classId'},
  Album: {screen: AlbumScreen, linking: 'classes/:classId/photos'},
  Poll: {screen: PollScreen, linking: 'polls/:tribeId/:pollId'},
  Offer: {screen: OfferScreen, linking: 'offers/:tribeId'},
  ReportedPhoto: {
    screen: ReportedPhotoScreen,
    linking: 'reported-photos/:tribeId/:photoId',
  },

  // Running a tribe
  CreateTribe: {screen: CreateTribeScreen, linking: 'new-tribe'},
  TribeAdmin: {screen: TribeAdminScreen, linking: 'admin/:tribeId/:tab?'},
  TribeSettings: {
    screen: TribeSettingsScreen,
    linking: 'tribe-settings/:tribeId',
  },
  MemberRecord: {
    screen: MemberRecordScreen,
    linking: 'members/:tribeId/:membershipId',
  },
  ClassAttendance: {
    screen: ClassAttendanceScreen,
    linking: 'classes/:classId/attendance',
  },
  AttendanceReport: {
    screen: AttendanceReportScreen,
    linking: 'attendance-report/:tribeId',
  },
  PostPhoto: {screen: PostPhotoScreen, linking: 'classes/:classId/post-photo'},
  NewPoll: {screen: NewPollScreen, linking: 'new-poll/:tribeId'},
  Requests: {screen: RequestsScreen, linking: 'requests/:tribeId'},
  EditMix: {screen: EditMixScreen, linking: 'mix/:tribeId/:mixId?'},
};
