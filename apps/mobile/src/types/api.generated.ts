// Generated from apps/server/openapi.json by `npm run generate:api`. Do not edit.

export interface paths {
  '/health': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Get Health */
    get: operations['get_health'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/action-items/assigned': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** List Assigned Items */
    get: operations['list_assigned_items'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/action-items/{action_item_id}/work-finished': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Mark Work Finished */
    post: operations['mark_work_finished'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/action-items': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** List Action Items */
    get: operations['list_action_items'];
    put?: never;
    /** Create Action Item */
    post: operations['create_action_item'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/action-items/{action_item_id}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Get Action Item */
    get: operations['get_action_item'];
    put?: never;
    post?: never;
    /** Delete Action Item */
    delete: operations['delete_action_item'];
    options?: never;
    head?: never;
    /** Update Action Item */
    patch: operations['update_action_item'];
    trace?: never;
  };
  '/action-items/{action_item_id}/restore': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Restore Action Item */
    post: operations['restore_action_item'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/action-items/{action_item_id}/acknowledge': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Acknowledge Action Item */
    post: operations['acknowledge_action_item'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/action-items/{action_item_id}/moves': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Move Action Item */
    post: operations['move_action_item'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/action-items/{action_item_id}/comments': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Add Comment */
    post: operations['add_comment'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/reports': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** List Reports */
    get: operations['list_reports'];
    put?: never;
    /** Create Report */
    post: operations['create_report'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/reports/{report_id}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Get Report */
    get: operations['get_report'];
    put?: never;
    post?: never;
    /** Delete Report */
    delete: operations['delete_report'];
    options?: never;
    head?: never;
    /** Update Report */
    patch: operations['update_report'];
    trace?: never;
  };
  '/reports/{report_id}/complete': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Complete Report */
    post: operations['complete_report'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/reports/{report_id}/restore': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Restore Report */
    post: operations['restore_report'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/reports/{report_id}/participants': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Add Participant */
    post: operations['add_participant'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/reports/{report_id}/participants/{participant_id}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    post?: never;
    /** Delete Participant */
    delete: operations['delete_participant'];
    options?: never;
    head?: never;
    /** Update Participant */
    patch: operations['update_participant'];
    trace?: never;
  };
  '/reports/{report_id}/ideas': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Add Idea */
    post: operations['add_idea'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/reports/{report_id}/ideas/{idea_id}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    post?: never;
    /** Delete Idea */
    delete: operations['delete_idea'];
    options?: never;
    head?: never;
    /** Update Idea */
    patch: operations['update_idea'];
    trace?: never;
  };
  '/auth/signup': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Sign Up */
    post: operations['sign_up'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/auth/login': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Sign In */
    post: operations['sign_in'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/auth/logout': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Sign Out */
    post: operations['sign_out'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/auth/reset-request': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Request Password Reset */
    post: operations['request_password_reset'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/auth/reset-check': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /**
     * Check Reset Code
     * @description Verify a reset code without consuming it.
     */
    post: operations['check_reset_code'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/auth/reset-confirm': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /**
     * Confirm Password Reset
     * @description Set the password, verify the address, revoke every token and return a new one.
     */
    post: operations['confirm_password_reset'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/auth/verify-request': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Request Email Verification */
    post: operations['request_email_verification'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/auth/verify-confirm': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Confirm Email Verification */
    post: operations['confirm_email_verification'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/account': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Get Account */
    get: operations['get_account'];
    put?: never;
    post?: never;
    /**
     * Delete Account
     * @description Erase the account and all of its data at once.
     */
    delete: operations['delete_account'];
    options?: never;
    head?: never;
    /** Update Account */
    patch: operations['update_account'];
    trace?: never;
  };
  '/account/password': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /**
     * Change Password
     * @description Set the password and revoke every token except the one of this request.
     */
    post: operations['change_password'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/email-jobs/{email_job_id}/resend': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /**
     * Resend Email
     * @description Requeue a failed job. A job that is queued or sent stays as it is.
     */
    post: operations['resend_email'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/action-items/{action_item_id}/reminders': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /**
     * Send Reminder
     * @description Remind the assignees who have not finished, at most once in 24 hours.
     */
    post: operations['send_reminder'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/reports/{report_id}/share-link': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    /**
     * Create Share Link
     * @description Publish the report as a read-only page. An existing link is kept.
     */
    put: operations['create_share_link'];
    post?: never;
    /** Revoke Share Link */
    delete: operations['revoke_share_link'];
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/reports/{report_id}/contribution-link': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    /**
     * Create Contribution Link
     * @description Accept ideas from a public page for 24 hours. A link that is still open is kept.
     */
    put: operations['create_contribution_link'];
    post?: never;
    /** Revoke Contribution Link */
    delete: operations['revoke_contribution_link'];
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/quiz-attempts': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** List Quiz Attempts */
    get: operations['list_quiz_attempts'];
    put?: never;
    /** Create Quiz Attempt */
    post: operations['create_quiz_attempt'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/awards': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** List Awards */
    get: operations['list_awards'];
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
    /** AccountDeletion */
    AccountDeletion: {
      /** Password */
      password: string;
    };
    /** ActionItem */
    ActionItem: {
      /**
       * Id
       * Format: uuid
       */
      id: string;
      /**
       * Ownerid
       * Format: uuid
       */
      ownerId: string;
      /** Reportid */
      reportId: string | null;
      /** Title */
      title: string;
      /** Description */
      description: string;
      /** Duedate */
      dueDate: string | null;
      status: components['schemas']['ActionItemStatus'];
      /** Position */
      position: number;
      /** Acknowledged */
      acknowledged: boolean;
      /** Acknowledgedat */
      acknowledgedAt: string | null;
      /** Workfinished */
      workFinished: boolean;
      /** Lastreminderat */
      lastReminderAt: string | null;
      /** Completedat */
      completedAt: string | null;
      /** Revision */
      revision: number;
      /**
       * Createdat
       * Format: date-time
       */
      createdAt: string;
      /**
       * Updatedat
       * Format: date-time
       */
      updatedAt: string;
      /** Deletedat */
      deletedAt: string | null;
      /** Assignments */
      assignments: components['schemas']['Assignment'][];
      /** Comments */
      comments: components['schemas']['Comment'][];
      /** Statuschanges */
      statusChanges: components['schemas']['StatusChange'][];
    };
    /** ActionItemCreate */
    ActionItemCreate: {
      /**
       * Updatedat
       * Format: date-time
       * @description When the user made the change. Capped at, and defaults to, server time.
       */
      updatedAt?: string;
      /**
       * Id
       * Format: uuid
       */
      id: string;
      /** Title */
      title: string;
      /**
       * Description
       * @default
       */
      description?: string;
      /** Duedate */
      dueDate?: string | null;
      /** Reportid */
      reportId?: string | null;
      /** Assignees */
      assignees: components['schemas']['AssigneeInput'][];
    };
    /** ActionItemPage */
    ActionItemPage: {
      /**
       * Revision
       * @description On the last page: the next pull's `sinceRevision`.
       */
      revision: number;
      /** Nextpagetoken */
      nextPageToken: string | null;
      /** Items */
      items: components['schemas']['ActionItem'][];
    };
    /**
     * ActionItemStatus
     * @enum {string}
     */
    ActionItemStatus: 'todo' | 'in_progress' | 'in_review' | 'done';
    /** ActionItemUpdate */
    ActionItemUpdate: {
      /**
       * Updatedat
       * Format: date-time
       * @description When the user made the change. Capped at, and defaults to, server time.
       */
      updatedAt?: string;
      /** Title */
      title?: string;
      /** Description */
      description?: string;
      /** Duedate */
      dueDate?: string | null;
      /** Reportid */
      reportId?: string | null;
      /** Assignees */
      assignees?: components['schemas']['AssigneeInput'][];
      /**
       * Beforeid
       * @description null moves the item to the end of its column.
       */
      beforeId?: string | null;
    };
    /**
     * AssignedItem
     * @description An action item as one of its assignees sees it: without the report or other assignees.
     */
    AssignedItem: {
      /**
       * Id
       * Format: uuid
       */
      id: string;
      /** Title */
      title: string;
      /** Description */
      description: string;
      /** Duedate */
      dueDate: string | null;
      status: components['schemas']['ActionItemStatus'];
      /** Assignorname */
      assignorName: string;
      /** Assignoremail */
      assignorEmail: string;
      /** Workfinishedat */
      workFinishedAt: string | null;
      /**
       * Createdat
       * Format: date-time
       */
      createdAt: string;
      /** Comments */
      comments: components['schemas']['Comment'][];
    };
    /** AssigneeInput */
    AssigneeInput: {
      /**
       * Email
       * Format: email
       */
      email: string;
      /** Name */
      name?: string | null;
    };
    /** Assignment */
    Assignment: {
      /**
       * Id
       * Format: uuid
       */
      id: string;
      /**
       * Actionitemid
       * Format: uuid
       */
      actionItemId: string;
      /** Email */
      email: string;
      /** Name */
      name: string | null;
      lastEmailStatus: components['schemas']['EmailStatus'];
      /** Lastemailat */
      lastEmailAt: string | null;
      /** Failedemailjobid */
      failedEmailJobId: string | null;
      /** Isemaildelayed */
      isEmailDelayed: boolean;
      /** Receiptconfirmedat */
      receiptConfirmedAt: string | null;
      /** Workfinishedat */
      workFinishedAt: string | null;
    };
    /** AuthSession */
    AuthSession: {
      /** Token */
      token: string;
      user: components['schemas']['User'];
    };
    /** Award */
    Award: {
      code: components['schemas']['AwardCode'];
      /** Earnedat */
      earnedAt: string | null;
      /** Progress */
      progress: number;
      /** Threshold */
      threshold: number;
    };
    /**
     * AwardCode
     * @enum {string}
     */
    AwardCode:
      'first_report' | 'five_reports' | 'first_done' | 'ten_done' | 'quiz_pass' | 'quiz_perfect';
    /** Comment */
    Comment: {
      /**
       * Id
       * Format: uuid
       */
      id: string;
      /**
       * Actionitemid
       * Format: uuid
       */
      actionItemId: string;
      /**
       * Authorid
       * Format: uuid
       */
      authorId: string;
      /** Text */
      text: string;
      /**
       * Createdat
       * Format: date-time
       */
      createdAt: string;
    };
    /** CommentCreate */
    CommentCreate: {
      /**
       * Updatedat
       * Format: date-time
       * @description When the user made the change. Capped at, and defaults to, server time.
       */
      updatedAt?: string;
      /**
       * Id
       * Format: uuid
       */
      id: string;
      /** Text */
      text: string;
    };
    /** ContributionLink */
    ContributionLink: {
      /** Url */
      url: string;
      /**
       * Expiresat
       * Format: date-time
       */
      expiresAt: string;
    };
    /**
     * EmailStatus
     * @enum {string}
     */
    EmailStatus: 'queued' | 'sent' | 'failed';
    /**
     * ErrorCode
     * @enum {string}
     */
    ErrorCode:
      | 'validation_failed'
      | 'not_found'
      | 'method_not_allowed'
      | 'body_too_large'
      | 'rate_limited'
      | 'database_unavailable'
      | 'internal_error'
      | 'invalid_token'
      | 'invalid_credentials'
      | 'wrong_password'
      | 'email_taken'
      | 'invalid_code'
      | 'password_too_common'
      | 'email_not_verified'
      | 'stale_write'
      | 'duplicate_id'
      | 'cursor_expired'
      | 'report_needs_idea'
      | 'participant_limit_reached'
      | 'participant_has_ideas'
      | 'color_taken'
      | 'idea_limit_reached'
      | 'report_complete'
      | 'invalid_transition'
      | 'not_acknowledged'
      | 'comment_required'
      | 'reminder_already_sent'
      | 'nothing_to_remind';
    /** ErrorResponse */
    ErrorResponse: {
      code: components['schemas']['ErrorCode'];
      /** Detail */
      detail: string;
    };
    /** Health */
    Health: {
      /**
       * Status
       * @constant
       */
      status: 'ok';
    };
    /** Idea */
    Idea: {
      /**
       * Id
       * Format: uuid
       */
      id: string;
      /**
       * Reportid
       * Format: uuid
       */
      reportId: string;
      /**
       * Participantid
       * Format: uuid
       */
      participantId: string;
      /** Text */
      text: string;
      /** Sectionlabel */
      sectionLabel: string | null;
      /** Position */
      position: number;
      /**
       * Createdat
       * Format: date-time
       */
      createdAt: string;
      /**
       * Updatedat
       * Format: date-time
       */
      updatedAt: string;
    };
    /** IdeaCreate */
    IdeaCreate: {
      /**
       * Updatedat
       * Format: date-time
       * @description When the user made the change. Capped at, and defaults to, server time.
       */
      updatedAt?: string;
      /**
       * Id
       * Format: uuid
       */
      id: string;
      /**
       * Participantid
       * Format: uuid
       */
      participantId: string;
      /** Text */
      text: string;
      /** Sectionlabel */
      sectionLabel?: string | null;
      /** Beforeid */
      beforeId?: string | null;
    };
    /** IdeaUpdate */
    IdeaUpdate: {
      /**
       * Updatedat
       * Format: date-time
       * @description When the user made the change. Capped at, and defaults to, server time.
       */
      updatedAt?: string;
      /**
       * Participantid
       * Format: uuid
       */
      participantId?: string;
      /** Text */
      text?: string;
      /** Sectionlabel */
      sectionLabel?: string | null;
      /**
       * Beforeid
       * @description null moves the idea to the end.
       */
      beforeId?: string | null;
    };
    /** MoveCreate */
    MoveCreate: {
      /**
       * Updatedat
       * Format: date-time
       * @description When the user made the change. Capped at, and defaults to, server time.
       */
      updatedAt?: string;
      toStatus: components['schemas']['ActionItemStatus'];
      /** Beforeid */
      beforeId?: string | null;
      /** Comment */
      comment?: string | null;
      /**
       * Commentid
       * Format: uuid
       */
      commentId?: string;
    };
    /** Participant */
    Participant: {
      /**
       * Id
       * Format: uuid
       */
      id: string;
      /**
       * Reportid
       * Format: uuid
       */
      reportId: string;
      /** Name */
      name: string;
      /** Color */
      color: string;
      /**
       * Updatedat
       * Format: date-time
       */
      updatedAt: string;
    };
    /** ParticipantCreate */
    ParticipantCreate: {
      /**
       * Updatedat
       * Format: date-time
       * @description When the user made the change. Capped at, and defaults to, server time.
       */
      updatedAt?: string;
      /**
       * Id
       * Format: uuid
       */
      id: string;
      /** Name */
      name: string;
      /** Color */
      color: string;
    };
    /** ParticipantUpdate */
    ParticipantUpdate: {
      /**
       * Updatedat
       * Format: date-time
       * @description When the user made the change. Capped at, and defaults to, server time.
       */
      updatedAt?: string;
      /** Name */
      name?: string;
      /** Color */
      color?: string;
    };
    /** PasswordChange */
    PasswordChange: {
      /** Currentpassword */
      currentPassword: string;
      /** Newpassword */
      newPassword: string;
    };
    /** QueuedWrite */
    QueuedWrite: {
      /**
       * Updatedat
       * Format: date-time
       * @description When the user made the change. Capped at, and defaults to, server time.
       */
      updatedAt?: string;
    };
    /** QuizAttempt */
    QuizAttempt: {
      /**
       * Id
       * Format: uuid
       */
      id: string;
      /** Score */
      score: number;
      /** Answers */
      answers: number[];
      /**
       * Takenat
       * Format: date-time
       */
      takenAt: string;
    };
    /** QuizAttemptCreate */
    QuizAttemptCreate: {
      /**
       * Updatedat
       * Format: date-time
       * @description When the user made the change. Capped at, and defaults to, server time.
       */
      updatedAt?: string;
      /**
       * Id
       * Format: uuid
       */
      id: string;
      /** Answers */
      answers: number[];
    };
    /** Report */
    Report: {
      /**
       * Id
       * Format: uuid
       */
      id: string;
      /**
       * Ownerid
       * Format: uuid
       */
      ownerId: string;
      /** Title */
      title: string;
      /** Problem */
      problem: string;
      /**
       * Sessiondate
       * Format: date
       */
      sessionDate: string;
      /** Facilitatorname */
      facilitatorName: string;
      /** Sections */
      sections: string[];
      status: components['schemas']['ReportStatus'];
      /** Shareurl */
      shareUrl: string | null;
      contributionLink: components['schemas']['ContributionLink'] | null;
      /** Revision */
      revision: number;
      /**
       * Createdat
       * Format: date-time
       */
      createdAt: string;
      /**
       * Updatedat
       * Format: date-time
       */
      updatedAt: string;
      /** Deletedat */
      deletedAt: string | null;
      /** Participants */
      participants: components['schemas']['Participant'][];
      /** Ideas */
      ideas: components['schemas']['Idea'][];
    };
    /** ReportCreate */
    ReportCreate: {
      /**
       * Updatedat
       * Format: date-time
       * @description When the user made the change. Capped at, and defaults to, server time.
       */
      updatedAt?: string;
      /**
       * Id
       * Format: uuid
       */
      id: string;
      /** Title */
      title: string;
      /**
       * Problem
       * @default
       */
      problem?: string;
      /**
       * Sessiondate
       * Format: date
       */
      sessionDate: string;
      /**
       * Facilitatorname
       * @default
       */
      facilitatorName?: string;
      /** Sections */
      sections?: string[];
    };
    /** ReportPage */
    ReportPage: {
      /**
       * Revision
       * @description On the last page: the next pull's `sinceRevision`.
       */
      revision: number;
      /** Nextpagetoken */
      nextPageToken: string | null;
      /** Items */
      items: components['schemas']['Report'][];
    };
    /**
     * ReportStatus
     * @enum {string}
     */
    ReportStatus: 'draft' | 'complete';
    /** ReportUpdate */
    ReportUpdate: {
      /**
       * Updatedat
       * Format: date-time
       * @description When the user made the change. Capped at, and defaults to, server time.
       */
      updatedAt?: string;
      /** Title */
      title?: string;
      /** Problem */
      problem?: string;
      /**
       * Sessiondate
       * Format: date
       */
      sessionDate?: string;
      /** Facilitatorname */
      facilitatorName?: string;
      /** Sections */
      sections?: string[];
      /** Sectionrenames */
      sectionRenames?: components['schemas']['SectionRename'][];
    };
    /** ResetCheck */
    ResetCheck: {
      /**
       * Email
       * Format: email
       */
      email: string;
      /** Code */
      code: string;
    };
    /** ResetConfirmation */
    ResetConfirmation: {
      /**
       * Email
       * Format: email
       */
      email: string;
      /** Code */
      code: string;
      /** Password */
      password: string;
    };
    /** ResetRequest */
    ResetRequest: {
      /**
       * Email
       * Format: email
       */
      email: string;
    };
    /** SectionRename */
    SectionRename: {
      /** From */
      from: string;
      /** To */
      to: string;
    };
    /** SignInRequest */
    SignInRequest: {
      /**
       * Email
       * Format: email
       */
      email: string;
      /** Password */
      password: string;
    };
    /** SignUpRequest */
    SignUpRequest: {
      /**
       * Email
       * Format: email
       */
      email: string;
      /** Password */
      password: string;
      /** Displayname */
      displayName: string;
    };
    /** StatusChange */
    StatusChange: {
      /**
       * Id
       * Format: uuid
       */
      id: string;
      /**
       * Actionitemid
       * Format: uuid
       */
      actionItemId: string;
      from: components['schemas']['ActionItemStatus'];
      to: components['schemas']['ActionItemStatus'];
      /**
       * Byid
       * Format: uuid
       */
      byId: string;
      /**
       * At
       * Format: date-time
       */
      at: string;
    };
    /** User */
    User: {
      /**
       * Id
       * Format: uuid
       */
      id: string;
      /** Email */
      email: string;
      /** Displayname */
      displayName: string;
      /** Defaultcolor */
      defaultColor: string;
      /** Emailverifiedat */
      emailVerifiedAt: string | null;
      /** Remindersenabled */
      remindersEnabled: boolean;
      /** Timezone */
      timeZone: string;
      /**
       * Createdat
       * Format: date-time
       */
      createdAt: string;
      /**
       * Updatedat
       * Format: date-time
       */
      updatedAt: string;
    };
    /** UserUpdate */
    UserUpdate: {
      /**
       * Updatedat
       * Format: date-time
       * @description When the user made the change. Capped at, and defaults to, server time.
       */
      updatedAt?: string;
      /** Displayname */
      displayName?: string;
      /** Defaultcolor */
      defaultColor?: string;
      /** Remindersenabled */
      remindersEnabled?: boolean;
      /** Timezone */
      timeZone?: string;
    };
    /** VerifyConfirmation */
    VerifyConfirmation: {
      /** Code */
      code: string;
    };
  };
  responses: never;
  parameters: never;
  requestBodies: never;
  headers: never;
  pathItems: never;
}
export type $defs = Record<string, never>;
export interface operations {
  get_health: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Health'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  list_assigned_items: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['AssignedItem'][];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  mark_work_finished: {
    parameters: {
      query?: never;
      header?: {
        /** @description A repeat of a key changes nothing and returns the current entity. */
        'Idempotency-Key'?: string | null;
      };
      path: {
        action_item_id: string;
      };
      cookie?: never;
    };
    requestBody?: {
      content: {
        'application/json': components['schemas']['QueuedWrite'] | null;
      };
    };
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['AssignedItem'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  list_action_items: {
    parameters: {
      query?: {
        /** @description `revision` of the previous pull; 0 loads everything. */
        sinceRevision?: number;
        /** @description `nextPageToken` of the previous page, sent with the same `sinceRevision`. */
        pageToken?: string | null;
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ActionItemPage'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  create_action_item: {
    parameters: {
      query?: never;
      header?: {
        /** @description A repeat of a key changes nothing and returns the current entity. */
        'Idempotency-Key'?: string | null;
      };
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['ActionItemCreate'];
      };
    };
    responses: {
      /** @description Successful Response */
      201: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ActionItem'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  get_action_item: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        action_item_id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ActionItem'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  delete_action_item: {
    parameters: {
      query?: {
        updatedAt?: string | null;
      };
      header?: {
        /** @description A repeat of a key changes nothing and returns the current entity. */
        'Idempotency-Key'?: string | null;
      };
      path: {
        action_item_id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ActionItem'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  update_action_item: {
    parameters: {
      query?: never;
      header?: {
        /** @description A repeat of a key changes nothing and returns the current entity. */
        'Idempotency-Key'?: string | null;
      };
      path: {
        action_item_id: string;
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['ActionItemUpdate'];
      };
    };
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ActionItem'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  restore_action_item: {
    parameters: {
      query?: never;
      header?: {
        /** @description A repeat of a key changes nothing and returns the current entity. */
        'Idempotency-Key'?: string | null;
      };
      path: {
        action_item_id: string;
      };
      cookie?: never;
    };
    requestBody?: {
      content: {
        'application/json': components['schemas']['QueuedWrite'] | null;
      };
    };
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ActionItem'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  acknowledge_action_item: {
    parameters: {
      query?: never;
      header?: {
        /** @description A repeat of a key changes nothing and returns the current entity. */
        'Idempotency-Key'?: string | null;
      };
      path: {
        action_item_id: string;
      };
      cookie?: never;
    };
    requestBody?: {
      content: {
        'application/json': components['schemas']['QueuedWrite'] | null;
      };
    };
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ActionItem'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  move_action_item: {
    parameters: {
      query?: never;
      header?: {
        /** @description A repeat of a key changes nothing and returns the current entity. */
        'Idempotency-Key'?: string | null;
      };
      path: {
        action_item_id: string;
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['MoveCreate'];
      };
    };
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ActionItem'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  add_comment: {
    parameters: {
      query?: never;
      header?: {
        /** @description A repeat of a key changes nothing and returns the current entity. */
        'Idempotency-Key'?: string | null;
      };
      path: {
        action_item_id: string;
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['CommentCreate'];
      };
    };
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ActionItem'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  list_reports: {
    parameters: {
      query?: {
        /** @description `revision` of the previous pull; 0 loads everything. */
        sinceRevision?: number;
        /** @description `nextPageToken` of the previous page, sent with the same `sinceRevision`. */
        pageToken?: string | null;
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ReportPage'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  create_report: {
    parameters: {
      query?: never;
      header?: {
        /** @description A repeat of a key changes nothing and returns the current entity. */
        'Idempotency-Key'?: string | null;
      };
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['ReportCreate'];
      };
    };
    responses: {
      /** @description Successful Response */
      201: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Report'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  get_report: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        report_id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Report'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  delete_report: {
    parameters: {
      query?: {
        updatedAt?: string | null;
      };
      header?: {
        /** @description A repeat of a key changes nothing and returns the current entity. */
        'Idempotency-Key'?: string | null;
      };
      path: {
        report_id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Report'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  update_report: {
    parameters: {
      query?: never;
      header?: {
        /** @description A repeat of a key changes nothing and returns the current entity. */
        'Idempotency-Key'?: string | null;
      };
      path: {
        report_id: string;
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['ReportUpdate'];
      };
    };
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Report'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  complete_report: {
    parameters: {
      query?: never;
      header?: {
        /** @description A repeat of a key changes nothing and returns the current entity. */
        'Idempotency-Key'?: string | null;
      };
      path: {
        report_id: string;
      };
      cookie?: never;
    };
    requestBody?: {
      content: {
        'application/json': components['schemas']['QueuedWrite'] | null;
      };
    };
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Report'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  restore_report: {
    parameters: {
      query?: never;
      header?: {
        /** @description A repeat of a key changes nothing and returns the current entity. */
        'Idempotency-Key'?: string | null;
      };
      path: {
        report_id: string;
      };
      cookie?: never;
    };
    requestBody?: {
      content: {
        'application/json': components['schemas']['QueuedWrite'] | null;
      };
    };
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Report'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  add_participant: {
    parameters: {
      query?: never;
      header?: {
        /** @description A repeat of a key changes nothing and returns the current entity. */
        'Idempotency-Key'?: string | null;
      };
      path: {
        report_id: string;
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['ParticipantCreate'];
      };
    };
    responses: {
      /** @description Successful Response */
      201: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Participant'];
        };
      };
      /** @description Done; the participant or idea no longer exists */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  delete_participant: {
    parameters: {
      query?: {
        updatedAt?: string | null;
      };
      header?: {
        /** @description A repeat of a key changes nothing and returns the current entity. */
        'Idempotency-Key'?: string | null;
      };
      path: {
        report_id: string;
        participant_id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Done; the participant or idea no longer exists */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  update_participant: {
    parameters: {
      query?: never;
      header?: {
        /** @description A repeat of a key changes nothing and returns the current entity. */
        'Idempotency-Key'?: string | null;
      };
      path: {
        report_id: string;
        participant_id: string;
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['ParticipantUpdate'];
      };
    };
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Participant'];
        };
      };
      /** @description Done; the participant or idea no longer exists */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  add_idea: {
    parameters: {
      query?: never;
      header?: {
        /** @description A repeat of a key changes nothing and returns the current entity. */
        'Idempotency-Key'?: string | null;
      };
      path: {
        report_id: string;
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['IdeaCreate'];
      };
    };
    responses: {
      /** @description Successful Response */
      201: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Idea'];
        };
      };
      /** @description Done; the participant or idea no longer exists */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  delete_idea: {
    parameters: {
      query?: {
        updatedAt?: string | null;
      };
      header?: {
        /** @description A repeat of a key changes nothing and returns the current entity. */
        'Idempotency-Key'?: string | null;
      };
      path: {
        report_id: string;
        idea_id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Done; the participant or idea no longer exists */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  update_idea: {
    parameters: {
      query?: never;
      header?: {
        /** @description A repeat of a key changes nothing and returns the current entity. */
        'Idempotency-Key'?: string | null;
      };
      path: {
        report_id: string;
        idea_id: string;
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['IdeaUpdate'];
      };
    };
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Idea'];
        };
      };
      /** @description Done; the participant or idea no longer exists */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  sign_up: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['SignUpRequest'];
      };
    };
    responses: {
      /** @description Successful Response */
      201: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['AuthSession'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  sign_in: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['SignInRequest'];
      };
    };
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['AuthSession'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  sign_out: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  request_password_reset: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['ResetRequest'];
      };
    };
    responses: {
      /** @description Successful Response */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  check_reset_code: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['ResetCheck'];
      };
    };
    responses: {
      /** @description Successful Response */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  confirm_password_reset: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['ResetConfirmation'];
      };
    };
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['AuthSession'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  request_email_verification: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  confirm_email_verification: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['VerifyConfirmation'];
      };
    };
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['User'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  get_account: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['User'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  delete_account: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['AccountDeletion'];
      };
    };
    responses: {
      /** @description Successful Response */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  update_account: {
    parameters: {
      query?: never;
      header?: {
        /** @description A repeat of a key changes nothing and returns the current entity. */
        'Idempotency-Key'?: string | null;
      };
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['UserUpdate'];
      };
    };
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['User'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  change_password: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['PasswordChange'];
      };
    };
    responses: {
      /** @description Successful Response */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  resend_email: {
    parameters: {
      query?: never;
      header?: {
        /** @description A repeat of a key changes nothing and returns the current entity. */
        'Idempotency-Key'?: string | null;
      };
      path: {
        email_job_id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ActionItem'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  send_reminder: {
    parameters: {
      query?: never;
      header?: {
        /** @description A repeat of a key changes nothing and returns the current entity. */
        'Idempotency-Key'?: string | null;
      };
      path: {
        action_item_id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ActionItem'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  create_share_link: {
    parameters: {
      query?: never;
      header?: {
        /** @description A repeat of a key changes nothing and returns the current entity. */
        'Idempotency-Key'?: string | null;
      };
      path: {
        report_id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Report'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  revoke_share_link: {
    parameters: {
      query?: never;
      header?: {
        /** @description A repeat of a key changes nothing and returns the current entity. */
        'Idempotency-Key'?: string | null;
      };
      path: {
        report_id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Report'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  create_contribution_link: {
    parameters: {
      query?: never;
      header?: {
        /** @description A repeat of a key changes nothing and returns the current entity. */
        'Idempotency-Key'?: string | null;
      };
      path: {
        report_id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Report'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  revoke_contribution_link: {
    parameters: {
      query?: never;
      header?: {
        /** @description A repeat of a key changes nothing and returns the current entity. */
        'Idempotency-Key'?: string | null;
      };
      path: {
        report_id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Report'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  list_quiz_attempts: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['QuizAttempt'][];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  create_quiz_attempt: {
    parameters: {
      query?: never;
      header?: {
        /** @description A repeat of a key changes nothing and returns the current entity. */
        'Idempotency-Key'?: string | null;
      };
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['QuizAttemptCreate'];
      };
    };
    responses: {
      /** @description Successful Response */
      201: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['QuizAttempt'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  list_awards: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Award'][];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
}
