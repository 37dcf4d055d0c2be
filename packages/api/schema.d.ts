// Generated from server/openapi.json by `npm run contract`.

export interface paths {
    "/api/v1/account": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get the signed-in account */
        get: operations["getAccount"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        /** Edit the account's name, institution or bio */
        patch: operations["updateAccount"];
        trace?: never;
    };
    "/api/v1/account/deletion": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Count what deleting the account removes or unlinks */
        get: operations["getDeletionSummary"];
        put?: never;
        /** Delete the account and everything that it owns */
        post: operations["deleteAccount"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/v1/activities": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the caller's activities, newest first */
        get: operations["listActivities"];
        put?: never;
        /** Create a draft quiz or poll */
        post: operations["createActivity"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/v1/classes/{classId}/activities": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List a class's activities; an assistant gets no drafts */
        get: operations["listClassActivities"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/v1/activities/{activityId}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get an activity with its questions */
        get: operations["getActivity"];
        /** Replace an activity; a visibility other than public withdraws its post */
        put: operations["updateActivity"];
        post?: never;
        /** Delete an activity and its post; its questions and runs remain */
        delete: operations["deleteActivity"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/v1/activities/{activityId}/publish": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** List an activity for its class; a public one also creates or updates its post */
        post: operations["publishActivity"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/v1/activities/{activityId}/duplicate": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Create a draft with the same questions and settings */
        post: operations["duplicateActivity"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/v1/classes/{classId}/analytics": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get a class's rates, attendance over time and segments */
        get: operations["getClassAnalytics"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/v1/classes/{classId}/insights": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get a class's absence streaks, change over time and most missed questions */
        get: operations["getClassInsights"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/v1/classes/{classId}/students/{studentId}/analytics": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get a student's rates, segment and history */
        get: operations["getStudentAnalytics"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/v1/sessions/{sessionId}/summary": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get a session's rates and each student's mean score */
        get: operations["getSessionSummary"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/v1/sessions/{sessionId}/attendance": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * List a session's attendance, by student name
         * @description `status` is null for an enrolled student without a record. `isFlagged` marks check-ins that share an `installationId`.
         */
        get: operations["listAttendance"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/v1/sessions/{sessionId}/attendance/{studentId}/history": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get a record's edits, newest first, and the students who checked in from the same installation */
        get: operations["getAttendanceHistory"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/v1/sessions/{sessionId}/attendance/{studentId}/edits": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Set or clear a manual mark
         * @description A null `status` clears the mark. `baseEditId` is the record's `lastEditId` as the client saw it; when it is sent and another edit has since set a different mark, the response is 409 `edit_conflict`.
         */
        post: operations["createAttendanceEdit"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/v1/auth/password-change": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Change the password and revoke the account's other tokens */
        post: operations["changePassword"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/v1/auth/password-reset/request": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Email a reset code; an unknown address gets the same response */
        post: operations["requestResetCode"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/v1/auth/password-reset/verify": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Check a reset code without consuming it */
        post: operations["verifyResetCode"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/v1/auth/password-reset/commit": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Consume a reset code, set the password and replace every token */
        post: operations["resetPassword"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/v1/auth/sign-up": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Create an account */
        post: operations["signUp"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/v1/auth/sign-in": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Exchange an email and password for a token */
        post: operations["signIn"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/v1/auth/sign-out": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Revoke the request's token */
        post: operations["signOut"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/v1/billing/subscription": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get the effective plan and the usage that counts against it */
        get: operations["getSubscription"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/v1/billing/receipts": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Verify a store receipt and record its plan */
        post: operations["submitReceipt"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/v1/check-ins": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Check in to a live session
         * @description Send exactly one of `qrPayload` and `fallbackCode`. Status 202 means that the check-in is stored and counts once the student's enrollment request is approved.
         */
        post: operations["createCheckIn"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/v1/classes/{classId}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get a class */
        get: operations["getClass"];
        put?: never;
        post?: never;
        /** Delete a class; with cloud backup it stays restorable for 30 days */
        delete: operations["deleteClass"];
        options?: never;
        head?: never;
        /** Change a class's settings */
        patch: operations["updateClass"];
        trace?: never;
    };
    "/api/v1/deleted-classes": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the account's restorable classes */
        get: operations["listDeletedClasses"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/v1/deleted-classes/{classId}/restore": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Restore a deleted class with all of its records */
        post: operations["restoreDeletedClass"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/v1/deleted-classes/{classId}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        /** Permanently delete a restorable class */
        delete: operations["purgeDeletedClass"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/v1/classes": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the classes that the account owns or assists */
        get: operations["listClasses"];
        put?: never;
        /** Create a class */
        post: operations["createClass"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/v1/classes/{classId}/join-code": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Replace a class's join code */
        post: operations["regenerateJoinCode"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/v1/classes/{classId}/archive": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Make a class read-only, ending its live session and open runs */
        post: operations["archiveClass"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/v1/classes/{classId}/unarchive": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Make an archived class active again */
        post: operations["unarchiveClass"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/v1/community/posts/{postId}/comments": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List a post's comments, newest first */
        get: operations["listComments"];
        put?: never;
        /** Comment on a post */
        post: operations["createComment"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/v1/community/comments/{commentId}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        /** Delete the caller's comment */
        delete: operations["deleteComment"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/v1/community/posts": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List or search the community feed */
        get: operations["listPosts"];
        put?: never;
        /** Make an activity public, and create or update its post */
        post: operations["createPost"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/v1/community/posts/{postId}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get a post with its questions */
        get: operations["getPost"];
        put?: never;
        post?: never;
        /** Withdraw the caller's post; imported copies remain */
        delete: operations["deletePost"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/v1/community/posts/{postId}/like": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Like a post */
        put: operations["likePost"];
        post?: never;
        /** Remove the caller's like */
        delete: operations["unlikePost"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/v1/community/posts/{postId}/import": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Copy all or the chosen questions of a post to the caller's bank */
        post: operations["importPost"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/v1/community/posts/{postId}/activities": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Import a post's questions and create a draft activity from them */
        post: operations["createActivityFromPost"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/v1/displays": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Create an unpaired display */
        post: operations["createDisplay"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/v1/displays/state": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * Get everything that the display shows
         * @description An unpaired display gets `pairingCode`; a paired one gets `classRecord`, `session` and `run`.
         */
        get: operations["getDisplayState"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/v1/classes/{classId}/displays": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List a class's paired displays */
        get: operations["listDisplays"];
        put?: never;
        /** Pair a display with the class's live session, or else its live run */
        post: operations["pairDisplay"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/v1/classes/{classId}/displays/{displayId}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        /** Revoke a display's token */
        delete: operations["unpairDisplay"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/v1/classes/{classId}/enrollment-requests": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List a class's pending requests with their reasons */
        get: operations["listEnrollmentRequests"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/v1/classes/{classId}/enrollment-requests/approve-all": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Approve every request that has no conflict */
        post: operations["approveAllEnrollmentRequests"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/v1/classes/{classId}/enrollment-requests/{requestId}/approve": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Approve a request onto studentId, or as a new student */
        post: operations["approveEnrollmentRequest"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/v1/classes/{classId}/enrollment-requests/{requestId}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        /** Decline a request and discard its pending check-ins */
        delete: operations["declineEnrollmentRequest"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/v1/enrollments": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the classes that the account is enrolled in or has asked to join */
        get: operations["listEnrollments"];
        put?: never;
        /** Join a class by its code, or ask for approval */
        post: operations["joinClass"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/v1/enrollments/{classId}/attendance": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the student's attendance records made since the account was linked */
        get: operations["listOwnAttendance"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/v1/enrollments/{classId}/request": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        /** Withdraw the account's pending request */
        delete: operations["withdrawEnrollmentRequest"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/v1/enrollments/{classId}/link": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        /** Unlink the account from its roster row, before its first check-in or response */
        delete: operations["undoEnrollmentLink"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/v1/classes/{classId}/gradebook": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Count what a gradebook export contains */
        get: operations["getGradebookSummary"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/v1/classes/{classId}/gradebook.csv": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Export attendance and quiz scores as CSV */
        get: operations["exportGradebook"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/v1/health": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Check that the process is running */
        get: operations["getHealth"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/v1/ready": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Check that the database is reachable */
        get: operations["getReadiness"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/v1/community/posts/{postId}/report": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Report a post to the operator */
        put: operations["reportPost"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/v1/community/comments/{commentId}/report": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Report a comment to the operator */
        put: operations["reportComment"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/v1/runs/{runId}/current-question": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get the student's current question, deadline and own answer */
        get: operations["getCurrentQuestion"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/v1/runs/{runId}/questions/{questionIndex}/start": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Start the student's timer for a question of a self-paced run */
        post: operations["startRunQuestion"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/v1/runs/{runId}/review": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get the student's own score and answers after a run ends */
        get: operations["getRunReview"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/v1/open-runs": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the open runs of the classes that the account attends */
        get: operations["listOpenRuns"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/v1/classes/{classId}/own-runs": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List a class's runs with the student's own scores, and its upcoming activities */
        get: operations["listOwnRuns"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/v1/activities/{activityId}/link": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Resolve a shared activity link to the student's class and run */
        get: operations["getActivityLink"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/v1/plans": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the plans in ascending order; a null limit means unlimited */
        get: operations["listPlans"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/v1/community/profiles/{profileId}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get the profile of the caller, or of an account that has posted or commented */
        get: operations["getProfile"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/v1/community/profiles/{profileId}/followers": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the visible profiles that follow a profile */
        get: operations["listFollowers"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/v1/community/profiles/{profileId}/following": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the visible profiles that a profile follows */
        get: operations["listFollowing"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/v1/community/follows/{profileId}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Follow a profile */
        put: operations["followProfile"];
        post?: never;
        /** Stop following a profile */
        delete: operations["unfollowProfile"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/v1/community/blocks": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the profiles that the caller blocked */
        get: operations["listBlockedProfiles"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/v1/community/blocks/{profileId}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Hide the caller and a profile from each other, and remove their follows */
        put: operations["blockProfile"];
        post?: never;
        /** Remove the caller's block */
        delete: operations["unblockProfile"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/v1/question-imports/preview": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Classify the questions of a file as valid, duplicate or rejected */
        post: operations["previewQuestionImport"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/v1/question-imports/commit": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Add the valid questions of a file to the caller's bank */
        post: operations["commitQuestionImport"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/v1/questions": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the caller's questions, newest first */
        get: operations["listQuestions"];
        put?: never;
        /** Add a question to the caller's bank */
        post: operations["createQuestion"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/v1/question-tags": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the tags of the caller's questions, most used first */
        get: operations["listQuestionTags"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/v1/questions/{questionId}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get a question with its source post and the activities that use it */
        get: operations["getQuestion"];
        /** Replace a question; past runs, posts and imported copies are unchanged */
        put: operations["updateQuestion"];
        post?: never;
        /** Delete a question and remove it from its activities */
        delete: operations["deleteQuestion"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/v1/questions/{questionId}/duplicate": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Copy a question within the caller's bank */
        post: operations["duplicateQuestion"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/v1/reports": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the account's stored reports */
        get: operations["listReports"];
        put?: never;
        /** Render and store the PDF of a session, or of a class over a range */
        post: operations["createReport"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/v1/reports/{fileKey}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get a stored report with a new signed URL */
        get: operations["getReport"];
        put?: never;
        post?: never;
        /** Delete a stored report */
        delete: operations["deleteReport"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/v1/reports/{fileKey}/file": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Download a report through its signed URL */
        get: operations["downloadReport"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/v1/runs/{runId}/responses": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Answer a question; repeating the same answer stores nothing new */
        post: operations["createResponse"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/v1/runs/{runId}/results": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get a run's results by student (`items`) and by question */
        get: operations["getRunResults"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/v1/runs/{runId}/questions/{questionIndex}/rounds": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the rounds of a question with every distinct text answer */
        get: operations["listQuestionRounds"];
        put?: never;
        /** Ask a closed, unrevealed question again */
        post: operations["createRound"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/v1/runs/{runId}/questions/{questionIndex}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        /** Correct the key of a closed question, or void it */
        patch: operations["correctRunQuestion"];
        trace?: never;
    };
    "/api/v1/runs/{runId}/questions/{questionIndex}/accepted-answers": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        /** Accept a text answer to a closed question, or stop accepting it */
        patch: operations["gradeTextAnswer"];
        trace?: never;
    };
    "/api/v1/runs/{runId}/students/{studentId}/responses": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List a student's scored response to each question of a run */
        get: operations["listStudentResponses"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/v1/runs/{runId}/students/{studentId}/excusal": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Excuse a student from a run, or count the run again */
        put: operations["setRunExcusal"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/v1/classes/{classId}/roster/preview": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Classify the rows of a roster file without storing them */
        post: operations["previewRoster"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/v1/classes/{classId}/roster/commit": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Import the valid rows of a roster file */
        post: operations["commitRoster"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/v1/runs/{runId}/questions/{questionIndex}/open": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Open a question of a live run and close the previous one */
        post: operations["openRunQuestion"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/v1/runs/{runId}/questions/{questionIndex}/close": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Close a question of a live run */
        post: operations["closeRunQuestion"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/v1/runs/{runId}/questions/{questionIndex}/reveal": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Close a question and show its key and distribution to students */
        post: operations["revealRunQuestion"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/v1/activities/{activityId}/runs": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Launch an activity; `closesAt` makes the run self-paced */
        post: operations["createRun"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/v1/classes/{classId}/quick-polls": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Launch a one-question poll and open its question */
        post: operations["createQuickPoll"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/v1/classes/{classId}/runs": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the runs of a class, newest first */
        get: operations["listRuns"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/v1/runs/{runId}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get a run with its questions and distributions */
        get: operations["getRun"];
        put?: never;
        post?: never;
        /** Delete an ended run and its responses */
        delete: operations["deleteRun"];
        options?: never;
        head?: never;
        /** Change the closing time of a self-paced run */
        patch: operations["updateRun"];
        trace?: never;
    };
    "/api/v1/runs/{runId}/end": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** End a run */
        post: operations["endRun"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/v1/runs/{runId}/reveal": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** End a run if it is open, and reveal every opened question */
        post: operations["revealRun"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/v1/classes/{classId}/sessions": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List a class's sessions, newest first */
        get: operations["listSessions"];
        put?: never;
        /**
         * Start a live session
         * @description `lateAfterMin` defaults to 10. `activityId` names a published activity of the class.
         */
        post: operations["startSession"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/v1/classes/{classId}/past-sessions": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Record a session that has already taken place */
        post: operations["recordPastSession"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/v1/sessions/{sessionId}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get a session */
        get: operations["getSession"];
        put?: never;
        post?: never;
        /** Delete a session with its records and runs */
        delete: operations["deleteSession"];
        options?: never;
        head?: never;
        /** Change a session's mode or late threshold */
        patch: operations["updateSession"];
        trace?: never;
    };
    "/api/v1/sessions/{sessionId}/end": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** End a session and mark the students without a record absent */
        post: operations["endSession"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/v1/sessions/{sessionId}/reopen": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Reopen a session and remove its automatic absences */
        post: operations["reopenSession"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/v1/sessions/{sessionId}/live-state": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get a session's state, counts and recent check-ins */
        get: operations["getSessionLiveState"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/v1/sessions/{sessionId}/check-in-codes": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * Get the QR payloads and fallback codes of the next 2 minutes
         * @description The current window is first. `fallbackCode` is null in mode `in_class`.
         */
        get: operations["getCheckInCodes"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/v1/classes/{classId}/assistants": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List a class's assistants and open invites */
        get: operations["listAssistants"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/v1/classes/{classId}/assistants/{assistantId}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        /** Remove an assistant from a class */
        delete: operations["removeAssistant"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/v1/classes/{classId}/leave": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Stop assisting a class */
        post: operations["leaveClass"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/v1/classes/{classId}/assistant-invites": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Create a single-use invite code, valid for 7 days */
        post: operations["createAssistantInvite"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/v1/classes/{classId}/assistant-invites/{inviteId}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        /** Revoke an invite code */
        delete: operations["revokeAssistantInvite"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/v1/assistant-invites/redeem": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Join a class as an assistant */
        post: operations["redeemAssistantInvite"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/v1/classes/{classId}/students": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List a class's enrolled or removed students */
        get: operations["listStudents"];
        put?: never;
        /** Add a student, or restore the removed one with the same externalId */
        post: operations["addStudent"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/v1/classes/{classId}/students/{studentId}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get a student and the linked account */
        get: operations["getStudent"];
        put?: never;
        post?: never;
        /** Remove a student, keeping their records */
        delete: operations["removeStudent"];
        options?: never;
        head?: never;
        /** Change a student's fields or extra time */
        patch: operations["updateStudent"];
        trace?: never;
    };
    "/api/v1/classes/{classId}/students/{studentId}/restore": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Enroll a removed student again */
        post: operations["restoreStudent"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/v1/classes/{classId}/students/{studentId}/account": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        /** Unlink the account from a student */
        delete: operations["unlinkStudentAccount"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/v1/classes/{classId}/students/{studentId}/account/move": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Move an account, its check-ins and its responses to another student */
        post: operations["moveStudentAccount"];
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
        Error: {
            code: string;
            message: string;
            details?: {
                [key: string]: unknown;
            };
        };
        SocketEvents: {
            "attendance:update": {
                /** Format: uuid */
                sessionId: string;
                /** Format: uuid */
                classId: string;
                /** Format: uuid */
                studentId: string;
            };
            checkin: {
                /** Format: uuid */
                sessionId: string;
                /** Format: uuid */
                classId: string;
                /** Format: uuid */
                studentId: string;
                /** @enum {string} */
                status: "present" | "late";
                count: number;
                records: {
                    /** Format: uuid */
                    studentId: string;
                    name: string;
                    /** @enum {string} */
                    status: "present" | "late";
                    /** @enum {string} */
                    method: "qr" | "code";
                    /** Format: date-time */
                    checkedInAt: string;
                }[];
            };
            "class:update": {
                /** Format: uuid */
                classId: string;
            };
            "enrollment:update": {
                /** Format: uuid */
                classId: string;
            };
            "display:refresh": Record<string, never>;
            "display:update": {
                /** Format: uuid */
                classId: string;
            };
            answer: {
                /** Format: uuid */
                runId: string;
                /** Format: uuid */
                runQuestionId: string;
                /** Format: uuid */
                questionId: string | null;
                eligibleCount: number;
                answeredCount: number;
                correctCount: number;
                /** @description True in an anonymous poll until the question closes with at least 5 answers. */
                isWithheld: boolean;
                /** @description One count per choice, or per rating from 1 to 5. */
                counts: number[];
                textAnswers: {
                    text: string;
                    normalizedAnswer: string;
                    count: number;
                    isCorrect: boolean | null;
                }[];
                mean: number | null;
            };
            "run:start": {
                /** Format: uuid */
                runId: string;
                /** Format: uuid */
                classId: string;
                /** Format: date-time */
                serverTime: string;
                run: {
                    /** Format: uuid */
                    id: string;
                    /** Format: uuid */
                    classId: string;
                    className: string;
                    /** Format: uuid */
                    activityId: string | null;
                    /** Format: uuid */
                    sessionId: string | null;
                    /** @enum {string} */
                    kind: "quiz" | "poll";
                    /** @enum {string} */
                    pacing: "live" | "self_paced";
                    title: string;
                    questionCount: number;
                    secondsPerQuestion: number;
                    checkedInOnly: boolean;
                    anonymous: boolean;
                    /** Format: date-time */
                    startedAt: string;
                    /** Format: date-time */
                    closesAt: string | null;
                    /** Format: date-time */
                    endedAt: string | null;
                    stateVersion: number;
                };
                question: {
                    /** Format: uuid */
                    id: string;
                    questionIndex: number;
                    roundNumber: number;
                    /** @enum {string} */
                    type: "single" | "multiple" | "true_false" | "short_text" | "rating";
                    prompt: string;
                    choices: string[];
                    voided: boolean;
                    /** Format: date-time */
                    openedAt: string | null;
                    /** Format: date-time */
                    closesAt: string | null;
                    /** Format: date-time */
                    closedAt: string | null;
                    /** Format: date-time */
                    revealedAt: string | null;
                    correct?: number[] | null;
                    acceptedAnswers?: string[] | null;
                    /** @description A response is correct when this list includes its `normalizedAnswer`. */
                    normalizedKey?: string[] | null;
                    distribution?: {
                        answeredCount: number;
                        correctCount: number;
                        /** @description True in an anonymous poll until the question closes with at least 5 answers. */
                        isWithheld: boolean;
                        /** @description One count per choice, or per rating from 1 to 5. */
                        counts: number[];
                        textAnswers: {
                            text: string;
                            normalizedAnswer: string;
                            count: number;
                            isCorrect: boolean | null;
                        }[];
                        mean: number | null;
                    };
                    previousDistribution?: {
                        answeredCount: number;
                        correctCount: number;
                        /** @description True in an anonymous poll until the question closes with at least 5 answers. */
                        isWithheld: boolean;
                        /** @description One count per choice, or per rating from 1 to 5. */
                        counts: number[];
                        textAnswers: {
                            text: string;
                            normalizedAnswer: string;
                            count: number;
                            isCorrect: boolean | null;
                        }[];
                        mean: number | null;
                    };
                } | null;
            };
            "run:update": {
                /** Format: uuid */
                runId: string;
                /** Format: uuid */
                classId: string;
                /** Format: date-time */
                serverTime: string;
                run: {
                    /** Format: uuid */
                    id: string;
                    /** Format: uuid */
                    classId: string;
                    className: string;
                    /** Format: uuid */
                    activityId: string | null;
                    /** Format: uuid */
                    sessionId: string | null;
                    /** @enum {string} */
                    kind: "quiz" | "poll";
                    /** @enum {string} */
                    pacing: "live" | "self_paced";
                    title: string;
                    questionCount: number;
                    secondsPerQuestion: number;
                    checkedInOnly: boolean;
                    anonymous: boolean;
                    /** Format: date-time */
                    startedAt: string;
                    /** Format: date-time */
                    closesAt: string | null;
                    /** Format: date-time */
                    endedAt: string | null;
                    stateVersion: number;
                };
                question: {
                    /** Format: uuid */
                    id: string;
                    questionIndex: number;
                    roundNumber: number;
                    /** @enum {string} */
                    type: "single" | "multiple" | "true_false" | "short_text" | "rating";
                    prompt: string;
                    choices: string[];
                    voided: boolean;
                    /** Format: date-time */
                    openedAt: string | null;
                    /** Format: date-time */
                    closesAt: string | null;
                    /** Format: date-time */
                    closedAt: string | null;
                    /** Format: date-time */
                    revealedAt: string | null;
                    correct?: number[] | null;
                    acceptedAnswers?: string[] | null;
                    /** @description A response is correct when this list includes its `normalizedAnswer`. */
                    normalizedKey?: string[] | null;
                    distribution?: {
                        answeredCount: number;
                        correctCount: number;
                        /** @description True in an anonymous poll until the question closes with at least 5 answers. */
                        isWithheld: boolean;
                        /** @description One count per choice, or per rating from 1 to 5. */
                        counts: number[];
                        textAnswers: {
                            text: string;
                            normalizedAnswer: string;
                            count: number;
                            isCorrect: boolean | null;
                        }[];
                        mean: number | null;
                    };
                    previousDistribution?: {
                        answeredCount: number;
                        correctCount: number;
                        /** @description True in an anonymous poll until the question closes with at least 5 answers. */
                        isWithheld: boolean;
                        /** @description One count per choice, or per rating from 1 to 5. */
                        counts: number[];
                        textAnswers: {
                            text: string;
                            normalizedAnswer: string;
                            count: number;
                            isCorrect: boolean | null;
                        }[];
                        mean: number | null;
                    };
                } | null;
            };
            "run:end": {
                /** Format: uuid */
                runId: string;
                /** Format: uuid */
                classId: string;
                /** Format: date-time */
                serverTime: string;
                run: {
                    /** Format: uuid */
                    id: string;
                    /** Format: uuid */
                    classId: string;
                    className: string;
                    /** Format: uuid */
                    activityId: string | null;
                    /** Format: uuid */
                    sessionId: string | null;
                    /** @enum {string} */
                    kind: "quiz" | "poll";
                    /** @enum {string} */
                    pacing: "live" | "self_paced";
                    title: string;
                    questionCount: number;
                    secondsPerQuestion: number;
                    checkedInOnly: boolean;
                    anonymous: boolean;
                    /** Format: date-time */
                    startedAt: string;
                    /** Format: date-time */
                    closesAt: string | null;
                    /** Format: date-time */
                    endedAt: string | null;
                    stateVersion: number;
                };
                question: {
                    /** Format: uuid */
                    id: string;
                    questionIndex: number;
                    roundNumber: number;
                    /** @enum {string} */
                    type: "single" | "multiple" | "true_false" | "short_text" | "rating";
                    prompt: string;
                    choices: string[];
                    voided: boolean;
                    /** Format: date-time */
                    openedAt: string | null;
                    /** Format: date-time */
                    closesAt: string | null;
                    /** Format: date-time */
                    closedAt: string | null;
                    /** Format: date-time */
                    revealedAt: string | null;
                    correct?: number[] | null;
                    acceptedAnswers?: string[] | null;
                    /** @description A response is correct when this list includes its `normalizedAnswer`. */
                    normalizedKey?: string[] | null;
                    distribution?: {
                        answeredCount: number;
                        correctCount: number;
                        /** @description True in an anonymous poll until the question closes with at least 5 answers. */
                        isWithheld: boolean;
                        /** @description One count per choice, or per rating from 1 to 5. */
                        counts: number[];
                        textAnswers: {
                            text: string;
                            normalizedAnswer: string;
                            count: number;
                            isCorrect: boolean | null;
                        }[];
                        mean: number | null;
                    };
                    previousDistribution?: {
                        answeredCount: number;
                        correctCount: number;
                        /** @description True in an anonymous poll until the question closes with at least 5 answers. */
                        isWithheld: boolean;
                        /** @description One count per choice, or per rating from 1 to 5. */
                        counts: number[];
                        textAnswers: {
                            text: string;
                            normalizedAnswer: string;
                            count: number;
                            isCorrect: boolean | null;
                        }[];
                        mean: number | null;
                    };
                } | null;
            };
            "run:delete": {
                /** Format: uuid */
                runId: string;
                /** Format: uuid */
                classId: string;
                /** Format: date-time */
                serverTime: string;
                run: {
                    /** Format: uuid */
                    id: string;
                    /** Format: uuid */
                    classId: string;
                    className: string;
                    /** Format: uuid */
                    activityId: string | null;
                    /** Format: uuid */
                    sessionId: string | null;
                    /** @enum {string} */
                    kind: "quiz" | "poll";
                    /** @enum {string} */
                    pacing: "live" | "self_paced";
                    title: string;
                    questionCount: number;
                    secondsPerQuestion: number;
                    checkedInOnly: boolean;
                    anonymous: boolean;
                    /** Format: date-time */
                    startedAt: string;
                    /** Format: date-time */
                    closesAt: string | null;
                    /** Format: date-time */
                    endedAt: string | null;
                    stateVersion: number;
                };
                question: {
                    /** Format: uuid */
                    id: string;
                    questionIndex: number;
                    roundNumber: number;
                    /** @enum {string} */
                    type: "single" | "multiple" | "true_false" | "short_text" | "rating";
                    prompt: string;
                    choices: string[];
                    voided: boolean;
                    /** Format: date-time */
                    openedAt: string | null;
                    /** Format: date-time */
                    closesAt: string | null;
                    /** Format: date-time */
                    closedAt: string | null;
                    /** Format: date-time */
                    revealedAt: string | null;
                    correct?: number[] | null;
                    acceptedAnswers?: string[] | null;
                    /** @description A response is correct when this list includes its `normalizedAnswer`. */
                    normalizedKey?: string[] | null;
                    distribution?: {
                        answeredCount: number;
                        correctCount: number;
                        /** @description True in an anonymous poll until the question closes with at least 5 answers. */
                        isWithheld: boolean;
                        /** @description One count per choice, or per rating from 1 to 5. */
                        counts: number[];
                        textAnswers: {
                            text: string;
                            normalizedAnswer: string;
                            count: number;
                            isCorrect: boolean | null;
                        }[];
                        mean: number | null;
                    };
                    previousDistribution?: {
                        answeredCount: number;
                        correctCount: number;
                        /** @description True in an anonymous poll until the question closes with at least 5 answers. */
                        isWithheld: boolean;
                        /** @description One count per choice, or per rating from 1 to 5. */
                        counts: number[];
                        textAnswers: {
                            text: string;
                            normalizedAnswer: string;
                            count: number;
                            isCorrect: boolean | null;
                        }[];
                        mean: number | null;
                    };
                } | null;
            };
            "question:open": {
                /** Format: uuid */
                runId: string;
                /** Format: uuid */
                classId: string;
                /** Format: date-time */
                serverTime: string;
                run: {
                    /** Format: uuid */
                    id: string;
                    /** Format: uuid */
                    classId: string;
                    className: string;
                    /** Format: uuid */
                    activityId: string | null;
                    /** Format: uuid */
                    sessionId: string | null;
                    /** @enum {string} */
                    kind: "quiz" | "poll";
                    /** @enum {string} */
                    pacing: "live" | "self_paced";
                    title: string;
                    questionCount: number;
                    secondsPerQuestion: number;
                    checkedInOnly: boolean;
                    anonymous: boolean;
                    /** Format: date-time */
                    startedAt: string;
                    /** Format: date-time */
                    closesAt: string | null;
                    /** Format: date-time */
                    endedAt: string | null;
                    stateVersion: number;
                };
                question: {
                    /** Format: uuid */
                    id: string;
                    questionIndex: number;
                    roundNumber: number;
                    /** @enum {string} */
                    type: "single" | "multiple" | "true_false" | "short_text" | "rating";
                    prompt: string;
                    choices: string[];
                    voided: boolean;
                    /** Format: date-time */
                    openedAt: string | null;
                    /** Format: date-time */
                    closesAt: string | null;
                    /** Format: date-time */
                    closedAt: string | null;
                    /** Format: date-time */
                    revealedAt: string | null;
                    correct?: number[] | null;
                    acceptedAnswers?: string[] | null;
                    /** @description A response is correct when this list includes its `normalizedAnswer`. */
                    normalizedKey?: string[] | null;
                    distribution?: {
                        answeredCount: number;
                        correctCount: number;
                        /** @description True in an anonymous poll until the question closes with at least 5 answers. */
                        isWithheld: boolean;
                        /** @description One count per choice, or per rating from 1 to 5. */
                        counts: number[];
                        textAnswers: {
                            text: string;
                            normalizedAnswer: string;
                            count: number;
                            isCorrect: boolean | null;
                        }[];
                        mean: number | null;
                    };
                    previousDistribution?: {
                        answeredCount: number;
                        correctCount: number;
                        /** @description True in an anonymous poll until the question closes with at least 5 answers. */
                        isWithheld: boolean;
                        /** @description One count per choice, or per rating from 1 to 5. */
                        counts: number[];
                        textAnswers: {
                            text: string;
                            normalizedAnswer: string;
                            count: number;
                            isCorrect: boolean | null;
                        }[];
                        mean: number | null;
                    };
                } | null;
            };
            "question:close": {
                /** Format: uuid */
                runId: string;
                /** Format: uuid */
                classId: string;
                /** Format: date-time */
                serverTime: string;
                run: {
                    /** Format: uuid */
                    id: string;
                    /** Format: uuid */
                    classId: string;
                    className: string;
                    /** Format: uuid */
                    activityId: string | null;
                    /** Format: uuid */
                    sessionId: string | null;
                    /** @enum {string} */
                    kind: "quiz" | "poll";
                    /** @enum {string} */
                    pacing: "live" | "self_paced";
                    title: string;
                    questionCount: number;
                    secondsPerQuestion: number;
                    checkedInOnly: boolean;
                    anonymous: boolean;
                    /** Format: date-time */
                    startedAt: string;
                    /** Format: date-time */
                    closesAt: string | null;
                    /** Format: date-time */
                    endedAt: string | null;
                    stateVersion: number;
                };
                question: {
                    /** Format: uuid */
                    id: string;
                    questionIndex: number;
                    roundNumber: number;
                    /** @enum {string} */
                    type: "single" | "multiple" | "true_false" | "short_text" | "rating";
                    prompt: string;
                    choices: string[];
                    voided: boolean;
                    /** Format: date-time */
                    openedAt: string | null;
                    /** Format: date-time */
                    closesAt: string | null;
                    /** Format: date-time */
                    closedAt: string | null;
                    /** Format: date-time */
                    revealedAt: string | null;
                    correct?: number[] | null;
                    acceptedAnswers?: string[] | null;
                    /** @description A response is correct when this list includes its `normalizedAnswer`. */
                    normalizedKey?: string[] | null;
                    distribution?: {
                        answeredCount: number;
                        correctCount: number;
                        /** @description True in an anonymous poll until the question closes with at least 5 answers. */
                        isWithheld: boolean;
                        /** @description One count per choice, or per rating from 1 to 5. */
                        counts: number[];
                        textAnswers: {
                            text: string;
                            normalizedAnswer: string;
                            count: number;
                            isCorrect: boolean | null;
                        }[];
                        mean: number | null;
                    };
                    previousDistribution?: {
                        answeredCount: number;
                        correctCount: number;
                        /** @description True in an anonymous poll until the question closes with at least 5 answers. */
                        isWithheld: boolean;
                        /** @description One count per choice, or per rating from 1 to 5. */
                        counts: number[];
                        textAnswers: {
                            text: string;
                            normalizedAnswer: string;
                            count: number;
                            isCorrect: boolean | null;
                        }[];
                        mean: number | null;
                    };
                } | null;
            };
            "question:reveal": {
                /** Format: uuid */
                runId: string;
                /** Format: uuid */
                classId: string;
                /** Format: date-time */
                serverTime: string;
                run: {
                    /** Format: uuid */
                    id: string;
                    /** Format: uuid */
                    classId: string;
                    className: string;
                    /** Format: uuid */
                    activityId: string | null;
                    /** Format: uuid */
                    sessionId: string | null;
                    /** @enum {string} */
                    kind: "quiz" | "poll";
                    /** @enum {string} */
                    pacing: "live" | "self_paced";
                    title: string;
                    questionCount: number;
                    secondsPerQuestion: number;
                    checkedInOnly: boolean;
                    anonymous: boolean;
                    /** Format: date-time */
                    startedAt: string;
                    /** Format: date-time */
                    closesAt: string | null;
                    /** Format: date-time */
                    endedAt: string | null;
                    stateVersion: number;
                };
                question: {
                    /** Format: uuid */
                    id: string;
                    questionIndex: number;
                    roundNumber: number;
                    /** @enum {string} */
                    type: "single" | "multiple" | "true_false" | "short_text" | "rating";
                    prompt: string;
                    choices: string[];
                    voided: boolean;
                    /** Format: date-time */
                    openedAt: string | null;
                    /** Format: date-time */
                    closesAt: string | null;
                    /** Format: date-time */
                    closedAt: string | null;
                    /** Format: date-time */
                    revealedAt: string | null;
                    correct?: number[] | null;
                    acceptedAnswers?: string[] | null;
                    /** @description A response is correct when this list includes its `normalizedAnswer`. */
                    normalizedKey?: string[] | null;
                    distribution?: {
                        answeredCount: number;
                        correctCount: number;
                        /** @description True in an anonymous poll until the question closes with at least 5 answers. */
                        isWithheld: boolean;
                        /** @description One count per choice, or per rating from 1 to 5. */
                        counts: number[];
                        textAnswers: {
                            text: string;
                            normalizedAnswer: string;
                            count: number;
                            isCorrect: boolean | null;
                        }[];
                        mean: number | null;
                    };
                    previousDistribution?: {
                        answeredCount: number;
                        correctCount: number;
                        /** @description True in an anonymous poll until the question closes with at least 5 answers. */
                        isWithheld: boolean;
                        /** @description One count per choice, or per rating from 1 to 5. */
                        counts: number[];
                        textAnswers: {
                            text: string;
                            normalizedAnswer: string;
                            count: number;
                            isCorrect: boolean | null;
                        }[];
                        mean: number | null;
                    };
                } | null;
            };
            "run:heartbeat": {
                /** Format: uuid */
                runId: string;
                /** Format: uuid */
                classId: string;
                stateVersion: number;
            };
            "session:start": {
                /** Format: uuid */
                sessionId: string;
                /** Format: uuid */
                classId: string;
            };
            "session:update": {
                /** Format: uuid */
                sessionId: string;
                /** Format: uuid */
                classId: string;
            };
            "session:end": {
                /** Format: uuid */
                sessionId: string;
                /** Format: uuid */
                classId: string;
            };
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
    getAccount: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** Format: uuid */
                        id: string;
                        email: string;
                        displayName: string;
                        institution: string | null;
                        bio: string | null;
                        /** @enum {string} */
                        plan: "free" | "instructor" | "associate" | "professor";
                        /** Format: date-time */
                        createdAt: string;
                    };
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    updateAccount: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    /** Format: non-blank-text */
                    displayName?: string;
                    /** Format: text */
                    institution?: string | null;
                    /** Format: text */
                    bio?: string | null;
                };
            };
        };
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** Format: uuid */
                        id: string;
                        email: string;
                        displayName: string;
                        institution: string | null;
                        bio: string | null;
                        /** @enum {string} */
                        plan: "free" | "instructor" | "associate" | "professor";
                        /** Format: date-time */
                        createdAt: string;
                    };
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    getDeletionSummary: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        classCount: number;
                        studentCount: number;
                        sessionCount: number;
                        runCount: number;
                        reportCount: number;
                        activityCount: number;
                        questionCount: number;
                        postCount: number;
                        commentCount: number;
                        enrollmentCount: number;
                        hasStoreSubscription: boolean;
                    };
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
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
        requestBody: {
            content: {
                "application/json": {
                    /** Format: text */
                    password: string;
                };
            };
        };
        responses: {
            /** @description No content */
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
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    listActivities: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: {
                            /** Format: uuid */
                            id: string;
                            /** Format: uuid */
                            ownerId: string;
                            /** Format: uuid */
                            classId: string | null;
                            className: string | null;
                            classArchived: boolean;
                            /** @enum {string} */
                            kind: "quiz" | "poll";
                            title: string;
                            questionIds: string[];
                            secondsPerQuestion: number;
                            checkedInOnly: boolean;
                            /** @enum {string} */
                            visibility: "private" | "class" | "public";
                            /** @enum {string|null} */
                            category: "biology" | "mathematics" | "chemistry" | "physics" | "computing" | "engineering" | "statistics" | "health" | "psychology" | "economics" | "business" | "law" | "history" | "languages" | "humanities" | "arts" | "teaching" | "other" | null;
                            /** @enum {string} */
                            state: "draft" | "published" | "live" | "closed";
                            runCount: number;
                            /** Format: uuid */
                            postId: string | null;
                            /** Format: date-time */
                            createdAt: string;
                        }[];
                    };
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    createActivity: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    /** @enum {string} */
                    kind: "quiz" | "poll";
                    /** Format: non-blank-text */
                    title: string;
                    questionIds: string[];
                    /** Format: uuid */
                    id?: string;
                    /** Format: uuid */
                    classId?: string | null;
                    /** @default 30 */
                    secondsPerQuestion?: number;
                    /** @default false */
                    checkedInOnly?: boolean;
                    /** @enum {string} */
                    visibility?: "private" | "class" | "public";
                    /** @enum {string|null} */
                    category?: "biology" | "mathematics" | "chemistry" | "physics" | "computing" | "engineering" | "statistics" | "health" | "psychology" | "economics" | "business" | "law" | "history" | "languages" | "humanities" | "arts" | "teaching" | "other" | null;
                };
            };
        };
        responses: {
            /** @description Default Response */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** Format: uuid */
                        id: string;
                        /** Format: uuid */
                        ownerId: string;
                        /** Format: uuid */
                        classId: string | null;
                        className: string | null;
                        classArchived: boolean;
                        /** @enum {string} */
                        kind: "quiz" | "poll";
                        title: string;
                        questionIds: string[];
                        secondsPerQuestion: number;
                        checkedInOnly: boolean;
                        /** @enum {string} */
                        visibility: "private" | "class" | "public";
                        /** @enum {string|null} */
                        category: "biology" | "mathematics" | "chemistry" | "physics" | "computing" | "engineering" | "statistics" | "health" | "psychology" | "economics" | "business" | "law" | "history" | "languages" | "humanities" | "arts" | "teaching" | "other" | null;
                        /** @enum {string} */
                        state: "draft" | "published" | "live" | "closed";
                        runCount: number;
                        /** Format: uuid */
                        postId: string | null;
                        /** Format: date-time */
                        createdAt: string;
                        /** @enum {string} */
                        role: "owner" | "assistant";
                        isPostOutdated: boolean;
                        questions: {
                            /** Format: uuid */
                            id: string;
                            /** @enum {string} */
                            type: "single" | "multiple" | "true_false" | "short_text" | "rating";
                            prompt: string;
                            choices: string[];
                            correct: number[] | null;
                            acceptedAnswers: string[] | null;
                            tags: string[];
                        }[];
                    };
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    listClassActivities: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                classId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: {
                            /** Format: uuid */
                            id: string;
                            /** Format: uuid */
                            ownerId: string;
                            /** Format: uuid */
                            classId: string | null;
                            className: string | null;
                            classArchived: boolean;
                            /** @enum {string} */
                            kind: "quiz" | "poll";
                            title: string;
                            questionIds: string[];
                            secondsPerQuestion: number;
                            checkedInOnly: boolean;
                            /** @enum {string} */
                            visibility: "private" | "class" | "public";
                            /** @enum {string|null} */
                            category: "biology" | "mathematics" | "chemistry" | "physics" | "computing" | "engineering" | "statistics" | "health" | "psychology" | "economics" | "business" | "law" | "history" | "languages" | "humanities" | "arts" | "teaching" | "other" | null;
                            /** @enum {string} */
                            state: "draft" | "published" | "live" | "closed";
                            runCount: number;
                            /** Format: uuid */
                            postId: string | null;
                            /** Format: date-time */
                            createdAt: string;
                        }[];
                    };
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    getActivity: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                activityId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** Format: uuid */
                        id: string;
                        /** Format: uuid */
                        ownerId: string;
                        /** Format: uuid */
                        classId: string | null;
                        className: string | null;
                        classArchived: boolean;
                        /** @enum {string} */
                        kind: "quiz" | "poll";
                        title: string;
                        questionIds: string[];
                        secondsPerQuestion: number;
                        checkedInOnly: boolean;
                        /** @enum {string} */
                        visibility: "private" | "class" | "public";
                        /** @enum {string|null} */
                        category: "biology" | "mathematics" | "chemistry" | "physics" | "computing" | "engineering" | "statistics" | "health" | "psychology" | "economics" | "business" | "law" | "history" | "languages" | "humanities" | "arts" | "teaching" | "other" | null;
                        /** @enum {string} */
                        state: "draft" | "published" | "live" | "closed";
                        runCount: number;
                        /** Format: uuid */
                        postId: string | null;
                        /** Format: date-time */
                        createdAt: string;
                        /** @enum {string} */
                        role: "owner" | "assistant";
                        isPostOutdated: boolean;
                        questions: {
                            /** Format: uuid */
                            id: string;
                            /** @enum {string} */
                            type: "single" | "multiple" | "true_false" | "short_text" | "rating";
                            prompt: string;
                            choices: string[];
                            correct: number[] | null;
                            acceptedAnswers: string[] | null;
                            tags: string[];
                        }[];
                    };
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    updateActivity: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                activityId: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    /** @enum {string} */
                    kind: "quiz" | "poll";
                    /** Format: non-blank-text */
                    title: string;
                    questionIds: string[];
                    /** Format: uuid */
                    classId?: string | null;
                    /** @default 30 */
                    secondsPerQuestion?: number;
                    /** @default false */
                    checkedInOnly?: boolean;
                    /** @enum {string} */
                    visibility?: "private" | "class" | "public";
                    /** @enum {string|null} */
                    category?: "biology" | "mathematics" | "chemistry" | "physics" | "computing" | "engineering" | "statistics" | "health" | "psychology" | "economics" | "business" | "law" | "history" | "languages" | "humanities" | "arts" | "teaching" | "other" | null;
                };
            };
        };
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** Format: uuid */
                        id: string;
                        /** Format: uuid */
                        ownerId: string;
                        /** Format: uuid */
                        classId: string | null;
                        className: string | null;
                        classArchived: boolean;
                        /** @enum {string} */
                        kind: "quiz" | "poll";
                        title: string;
                        questionIds: string[];
                        secondsPerQuestion: number;
                        checkedInOnly: boolean;
                        /** @enum {string} */
                        visibility: "private" | "class" | "public";
                        /** @enum {string|null} */
                        category: "biology" | "mathematics" | "chemistry" | "physics" | "computing" | "engineering" | "statistics" | "health" | "psychology" | "economics" | "business" | "law" | "history" | "languages" | "humanities" | "arts" | "teaching" | "other" | null;
                        /** @enum {string} */
                        state: "draft" | "published" | "live" | "closed";
                        runCount: number;
                        /** Format: uuid */
                        postId: string | null;
                        /** Format: date-time */
                        createdAt: string;
                        /** @enum {string} */
                        role: "owner" | "assistant";
                        isPostOutdated: boolean;
                        questions: {
                            /** Format: uuid */
                            id: string;
                            /** @enum {string} */
                            type: "single" | "multiple" | "true_false" | "short_text" | "rating";
                            prompt: string;
                            choices: string[];
                            correct: number[] | null;
                            acceptedAnswers: string[] | null;
                            tags: string[];
                        }[];
                    };
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    deleteActivity: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                activityId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description No content */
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
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    publishActivity: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                activityId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** Format: uuid */
                        id: string;
                        /** Format: uuid */
                        ownerId: string;
                        /** Format: uuid */
                        classId: string | null;
                        className: string | null;
                        classArchived: boolean;
                        /** @enum {string} */
                        kind: "quiz" | "poll";
                        title: string;
                        questionIds: string[];
                        secondsPerQuestion: number;
                        checkedInOnly: boolean;
                        /** @enum {string} */
                        visibility: "private" | "class" | "public";
                        /** @enum {string|null} */
                        category: "biology" | "mathematics" | "chemistry" | "physics" | "computing" | "engineering" | "statistics" | "health" | "psychology" | "economics" | "business" | "law" | "history" | "languages" | "humanities" | "arts" | "teaching" | "other" | null;
                        /** @enum {string} */
                        state: "draft" | "published" | "live" | "closed";
                        runCount: number;
                        /** Format: uuid */
                        postId: string | null;
                        /** Format: date-time */
                        createdAt: string;
                        /** @enum {string} */
                        role: "owner" | "assistant";
                        isPostOutdated: boolean;
                        questions: {
                            /** Format: uuid */
                            id: string;
                            /** @enum {string} */
                            type: "single" | "multiple" | "true_false" | "short_text" | "rating";
                            prompt: string;
                            choices: string[];
                            correct: number[] | null;
                            acceptedAnswers: string[] | null;
                            tags: string[];
                        }[];
                    };
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    duplicateActivity: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                activityId: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    /** Format: uuid */
                    classId: string | null;
                    /** Format: uuid */
                    id?: string;
                };
            };
        };
        responses: {
            /** @description Default Response */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** Format: uuid */
                        id: string;
                        /** Format: uuid */
                        ownerId: string;
                        /** Format: uuid */
                        classId: string | null;
                        className: string | null;
                        classArchived: boolean;
                        /** @enum {string} */
                        kind: "quiz" | "poll";
                        title: string;
                        questionIds: string[];
                        secondsPerQuestion: number;
                        checkedInOnly: boolean;
                        /** @enum {string} */
                        visibility: "private" | "class" | "public";
                        /** @enum {string|null} */
                        category: "biology" | "mathematics" | "chemistry" | "physics" | "computing" | "engineering" | "statistics" | "health" | "psychology" | "economics" | "business" | "law" | "history" | "languages" | "humanities" | "arts" | "teaching" | "other" | null;
                        /** @enum {string} */
                        state: "draft" | "published" | "live" | "closed";
                        runCount: number;
                        /** Format: uuid */
                        postId: string | null;
                        /** Format: date-time */
                        createdAt: string;
                        /** @enum {string} */
                        role: "owner" | "assistant";
                        isPostOutdated: boolean;
                        questions: {
                            /** Format: uuid */
                            id: string;
                            /** @enum {string} */
                            type: "single" | "multiple" | "true_false" | "short_text" | "rating";
                            prompt: string;
                            choices: string[];
                            correct: number[] | null;
                            acceptedAnswers: string[] | null;
                            tags: string[];
                        }[];
                    };
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    getClassAnalytics: {
        parameters: {
            query?: {
                from?: string;
                to?: string;
            };
            header?: never;
            path: {
                classId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        attendanceRate: number | null;
                        participationRate: number | null;
                        averageScore: number | null;
                        range: {
                            /** Format: date */
                            from: string | null;
                            /** Format: date */
                            to: string | null;
                        };
                        timeZone: string;
                        /**
                         * Format: date
                         * @description The date of the class's first session or run, in any range.
                         */
                        firstDate: string | null;
                        absentStudentCount: number;
                        segmentCounts: {
                            engaged: number;
                            steady: number;
                            quiet_attendee: number;
                            at_risk: number;
                        };
                        sessions: {
                            /** Format: uuid */
                            sessionId: string;
                            /** Format: date-time */
                            startedAt: string;
                            attendanceRate: number | null;
                            attendedCount: number;
                            recordCount: number;
                        }[];
                        students: {
                            /** Format: uuid */
                            studentId: string;
                            externalId: string;
                            name: string;
                            attendanceRate: number | null;
                            participationRate: number | null;
                            averageScore: number | null;
                            /** @enum {string|null} */
                            segment: "engaged" | "steady" | "quiet_attendee" | "at_risk" | null;
                        }[];
                    };
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    getClassInsights: {
        parameters: {
            query?: {
                from?: string;
                to?: string;
            };
            header?: never;
            path: {
                classId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        timeZone: string;
                        absentStudents: {
                            /** Format: uuid */
                            studentId: string;
                            externalId: string;
                            name: string;
                            /** Format: date-time */
                            lastAttendedAt: string | null;
                        }[];
                        comparison: {
                            current: {
                                /** Format: date */
                                from: string;
                                /** Format: date */
                                to: string;
                                attendanceRate: number | null;
                                participationRate: number | null;
                                averageScore: number | null;
                            };
                            previous: {
                                /** Format: date */
                                from: string;
                                /** Format: date */
                                to: string;
                                attendanceRate: number | null;
                                participationRate: number | null;
                                averageScore: number | null;
                            };
                        } | null;
                        missedQuestions: {
                            /** Format: uuid */
                            runId: string;
                            runTitle: string;
                            /** Format: date-time */
                            startedAt: string;
                            questionIndex: number;
                            prompt: string;
                            responseCount: number;
                            correctCount: number;
                            correctRate: number | null;
                            correctAnswer: string[];
                            wrongAnswer: string[];
                            wrongAnswerCount: number;
                        }[];
                    };
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    getStudentAnalytics: {
        parameters: {
            query?: {
                from?: string;
                to?: string;
            };
            header?: never;
            path: {
                classId: string;
                studentId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** Format: uuid */
                        studentId: string;
                        externalId: string;
                        name: string;
                        attendanceRate: number | null;
                        participationRate: number | null;
                        averageScore: number | null;
                        /** @enum {string|null} */
                        segment: "engaged" | "steady" | "quiet_attendee" | "at_risk" | null;
                        email: string | null;
                        timeZone: string;
                        attendedCount: number;
                        recordCount: number;
                        answeredCount: number;
                        offeredCount: number;
                        /** @description The conditions that the student meets; for `steady`, the unmet conditions of `engaged`. */
                        segmentConditions: {
                            /** @enum {string} */
                            metric: "attendanceRate" | "participationRate";
                            /** @enum {string} */
                            comparison: "at_least" | "below";
                            threshold: number;
                        }[];
                        sessions: {
                            /** Format: uuid */
                            sessionId: string;
                            /** Format: date-time */
                            startedAt: string;
                            /** @enum {string} */
                            status: "present" | "late" | "absent" | "excused";
                            note: string | null;
                        }[];
                        runs: {
                            /** Format: uuid */
                            runId: string;
                            title: string;
                            /** @enum {string} */
                            kind: "quiz" | "poll";
                            /** Format: date-time */
                            startedAt: string;
                            score: number | null;
                            responseCount: number;
                            questionCount: number;
                            isExcused: boolean;
                        }[];
                    };
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    getSessionSummary: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                sessionId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        attendanceRate: number | null;
                        participationRate: number | null;
                        averageScore: number | null;
                        students: {
                            /** Format: uuid */
                            studentId: string;
                            score: number | null;
                        }[];
                    };
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    listAttendance: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                sessionId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: {
                            /** Format: uuid */
                            studentId: string;
                            externalId: string;
                            name: string;
                            /** @enum {string|null} */
                            status: "present" | "late" | "absent" | "excused" | null;
                            /** @enum {string|null} */
                            method: "qr" | "code" | "manual" | null;
                            /** Format: date-time */
                            checkedInAt: string | null;
                            note: string | null;
                            isFlagged: boolean;
                            isRemoved: boolean;
                            /** Format: uuid */
                            lastEditId: string | null;
                        }[];
                        methodTotals: {
                            qr: number;
                            code: number;
                            manual: number;
                        };
                    };
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    getAttendanceHistory: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                sessionId: string;
                studentId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        edits: {
                            /** Format: uuid */
                            id: string;
                            authorName: string | null;
                            /** @enum {string|null} */
                            oldStatus: "present" | "late" | "absent" | "excused" | null;
                            /** @enum {string|null} */
                            newStatus: "present" | "late" | "absent" | "excused" | null;
                            isCleared: boolean;
                            note: string | null;
                            /** Format: date-time */
                            createdAt: string;
                        }[];
                        sameInstallationStudents: {
                            /** Format: uuid */
                            studentId: string;
                            name: string;
                        }[];
                    };
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    createAttendanceEdit: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                sessionId: string;
                studentId: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    /** @enum {string|null} */
                    status: "present" | "late" | "absent" | "excused" | null;
                    /** Format: uuid */
                    id?: string;
                    /** Format: text */
                    note?: string | null;
                    /** Format: uuid */
                    baseEditId?: string | null;
                };
            };
        };
        responses: {
            /** @description Default Response */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** Format: uuid */
                        studentId: string;
                        externalId: string;
                        name: string;
                        /** @enum {string|null} */
                        status: "present" | "late" | "absent" | "excused" | null;
                        /** @enum {string|null} */
                        method: "qr" | "code" | "manual" | null;
                        /** Format: date-time */
                        checkedInAt: string | null;
                        note: string | null;
                        isFlagged: boolean;
                        isRemoved: boolean;
                        /** Format: uuid */
                        lastEditId: string | null;
                    };
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    changePassword: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    /** Format: text */
                    currentPassword: string;
                    /** Format: text */
                    newPassword: string;
                };
            };
        };
        responses: {
            /** @description No content */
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
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    requestResetCode: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    /** Format: email */
                    email: string;
                };
            };
        };
        responses: {
            /** @description No content */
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
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    verifyResetCode: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    /** Format: email */
                    email: string;
                    code: string;
                };
            };
        };
        responses: {
            /** @description No content */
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
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    resetPassword: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    /** Format: email */
                    email: string;
                    code: string;
                    /** Format: text */
                    newPassword: string;
                };
            };
        };
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        authToken: string;
                        account: {
                            /** Format: uuid */
                            id: string;
                            email: string;
                            displayName: string;
                            institution: string | null;
                            bio: string | null;
                            /** @enum {string} */
                            plan: "free" | "instructor" | "associate" | "professor";
                            /** Format: date-time */
                            createdAt: string;
                        };
                    };
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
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
                "application/json": {
                    /** Format: email */
                    email: string;
                    /** Format: text */
                    password: string;
                    /** Format: non-blank-text */
                    displayName: string;
                };
            };
        };
        responses: {
            /** @description Default Response */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        authToken: string;
                        account: {
                            /** Format: uuid */
                            id: string;
                            email: string;
                            displayName: string;
                            institution: string | null;
                            bio: string | null;
                            /** @enum {string} */
                            plan: "free" | "instructor" | "associate" | "professor";
                            /** Format: date-time */
                            createdAt: string;
                        };
                    };
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    signIn: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    /** Format: email */
                    email: string;
                    /** Format: text */
                    password: string;
                };
            };
        };
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        authToken: string;
                        account: {
                            /** Format: uuid */
                            id: string;
                            email: string;
                            displayName: string;
                            institution: string | null;
                            bio: string | null;
                            /** @enum {string} */
                            plan: "free" | "instructor" | "associate" | "professor";
                            /** Format: date-time */
                            createdAt: string;
                        };
                    };
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    signOut: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description No content */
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
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    getSubscription: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        plan: {
                            /** @enum {string} */
                            id: "free" | "instructor" | "associate" | "professor";
                            maxClasses: number | null;
                            maxStudents: number;
                            analyticsMonths: number | null;
                            hasPdfExport: boolean;
                            hasCloudBackup: boolean;
                        };
                        /**
                         * Format: date-time
                         * @description On the free plan, the time at which the last paid plan expired.
                         */
                        expiresAt: string | null;
                        classCount: number;
                        largestClassSize: number;
                    };
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    submitReceipt: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    /** Format: non-blank-text */
                    receipt: string;
                };
            };
        };
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** Format: uuid */
                        id: string;
                        email: string;
                        displayName: string;
                        institution: string | null;
                        bio: string | null;
                        /** @enum {string} */
                        plan: "free" | "instructor" | "associate" | "professor";
                        /** Format: date-time */
                        createdAt: string;
                    };
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    createCheckIn: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    /** Format: text */
                    qrPayload?: string;
                    fallbackCode?: string;
                    /** Format: non-blank-text */
                    installationId?: string;
                };
            };
        };
        responses: {
            /** @description Default Response */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {string} */
                        status: "present" | "late";
                        /** Format: date-time */
                        checkedInAt: string;
                        /** Format: uuid */
                        sessionId: string;
                        /** Format: uuid */
                        classId: string;
                        className: string;
                    };
                };
            };
            /** @description Default Response */
            202: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {string} */
                        status: "pending";
                        /** Format: date-time */
                        checkedInAt: string;
                        /** Format: uuid */
                        sessionId: string;
                        /** Format: uuid */
                        classId: string;
                        className: string;
                    };
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    getClass: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                classId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** Format: uuid */
                        id: string;
                        /** Format: uuid */
                        ownerId: string;
                        ownerName: string;
                        name: string;
                        term: string | null;
                        joinCode: string;
                        /** @enum {string} */
                        defaultMode: "in_class" | "online" | "hybrid";
                        timeZone: string;
                        /** @enum {string} */
                        externalIdType: "institution" | "email" | "canvas";
                        archived: boolean;
                        /** Format: date-time */
                        createdAt: string;
                        /** @enum {string} */
                        role: "owner" | "assistant";
                        hasCloudBackup: boolean;
                        studentCount: number;
                        pendingCount: number;
                        sessionCount: number;
                        /** Format: date-time */
                        lastSessionAt: string | null;
                        attendanceRate: number | null;
                        liveSession: {
                            /** Format: uuid */
                            id: string;
                            /** Format: date-time */
                            startedAt: string;
                            checkedInCount: number;
                        } | null;
                    };
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    deleteClass: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                classId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description No content */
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
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    updateClass: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                classId: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    /** Format: non-blank-text */
                    name?: string;
                    /** Format: text */
                    term?: string | null;
                    /** @enum {string} */
                    defaultMode?: "in_class" | "online" | "hybrid";
                    /** Format: time-zone */
                    timeZone?: string;
                };
            };
        };
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** Format: uuid */
                        id: string;
                        /** Format: uuid */
                        ownerId: string;
                        ownerName: string;
                        name: string;
                        term: string | null;
                        joinCode: string;
                        /** @enum {string} */
                        defaultMode: "in_class" | "online" | "hybrid";
                        timeZone: string;
                        /** @enum {string} */
                        externalIdType: "institution" | "email" | "canvas";
                        archived: boolean;
                        /** Format: date-time */
                        createdAt: string;
                        /** @enum {string} */
                        role: "owner" | "assistant";
                        hasCloudBackup: boolean;
                        studentCount: number;
                        pendingCount: number;
                        sessionCount: number;
                        /** Format: date-time */
                        lastSessionAt: string | null;
                        attendanceRate: number | null;
                        liveSession: {
                            /** Format: uuid */
                            id: string;
                            /** Format: date-time */
                            startedAt: string;
                            checkedInCount: number;
                        } | null;
                    };
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    listDeletedClasses: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: {
                            /** Format: uuid */
                            id: string;
                            name: string;
                            term: string | null;
                            studentCount: number;
                            sessionCount: number;
                            /** Format: date-time */
                            deletedAt: string;
                            /** Format: date-time */
                            restorableUntil: string;
                        }[];
                    };
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    restoreDeletedClass: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                classId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** Format: uuid */
                        id: string;
                        /** Format: uuid */
                        ownerId: string;
                        ownerName: string;
                        name: string;
                        term: string | null;
                        joinCode: string;
                        /** @enum {string} */
                        defaultMode: "in_class" | "online" | "hybrid";
                        timeZone: string;
                        /** @enum {string} */
                        externalIdType: "institution" | "email" | "canvas";
                        archived: boolean;
                        /** Format: date-time */
                        createdAt: string;
                        /** @enum {string} */
                        role: "owner" | "assistant";
                        hasCloudBackup: boolean;
                        studentCount: number;
                        pendingCount: number;
                        sessionCount: number;
                        /** Format: date-time */
                        lastSessionAt: string | null;
                        attendanceRate: number | null;
                        liveSession: {
                            /** Format: uuid */
                            id: string;
                            /** Format: date-time */
                            startedAt: string;
                            checkedInCount: number;
                        } | null;
                    };
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    purgeDeletedClass: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                classId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description No content */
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
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    listClasses: {
        parameters: {
            query?: {
                archived?: boolean;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: {
                            /** Format: uuid */
                            id: string;
                            /** Format: uuid */
                            ownerId: string;
                            ownerName: string;
                            name: string;
                            term: string | null;
                            joinCode: string;
                            /** @enum {string} */
                            defaultMode: "in_class" | "online" | "hybrid";
                            timeZone: string;
                            /** @enum {string} */
                            externalIdType: "institution" | "email" | "canvas";
                            archived: boolean;
                            /** Format: date-time */
                            createdAt: string;
                            /** @enum {string} */
                            role: "owner" | "assistant";
                            hasCloudBackup: boolean;
                            studentCount: number;
                            pendingCount: number;
                            sessionCount: number;
                            /** Format: date-time */
                            lastSessionAt: string | null;
                            attendanceRate: number | null;
                            liveSession: {
                                /** Format: uuid */
                                id: string;
                                /** Format: date-time */
                                startedAt: string;
                                checkedInCount: number;
                            } | null;
                        }[];
                    };
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    createClass: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    /** Format: non-blank-text */
                    name: string;
                    /** Format: time-zone */
                    timeZone: string;
                    /** Format: uuid */
                    id?: string;
                    /** Format: text */
                    term?: string | null;
                    /**
                     * @default in_class
                     * @enum {string}
                     */
                    defaultMode?: "in_class" | "online" | "hybrid";
                };
            };
        };
        responses: {
            /** @description Default Response */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** Format: uuid */
                        id: string;
                        /** Format: uuid */
                        ownerId: string;
                        ownerName: string;
                        name: string;
                        term: string | null;
                        joinCode: string;
                        /** @enum {string} */
                        defaultMode: "in_class" | "online" | "hybrid";
                        timeZone: string;
                        /** @enum {string} */
                        externalIdType: "institution" | "email" | "canvas";
                        archived: boolean;
                        /** Format: date-time */
                        createdAt: string;
                        /** @enum {string} */
                        role: "owner" | "assistant";
                        hasCloudBackup: boolean;
                        studentCount: number;
                        pendingCount: number;
                        sessionCount: number;
                        /** Format: date-time */
                        lastSessionAt: string | null;
                        attendanceRate: number | null;
                        liveSession: {
                            /** Format: uuid */
                            id: string;
                            /** Format: date-time */
                            startedAt: string;
                            checkedInCount: number;
                        } | null;
                    };
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    regenerateJoinCode: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                classId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** Format: uuid */
                        id: string;
                        /** Format: uuid */
                        ownerId: string;
                        ownerName: string;
                        name: string;
                        term: string | null;
                        joinCode: string;
                        /** @enum {string} */
                        defaultMode: "in_class" | "online" | "hybrid";
                        timeZone: string;
                        /** @enum {string} */
                        externalIdType: "institution" | "email" | "canvas";
                        archived: boolean;
                        /** Format: date-time */
                        createdAt: string;
                        /** @enum {string} */
                        role: "owner" | "assistant";
                        hasCloudBackup: boolean;
                        studentCount: number;
                        pendingCount: number;
                        sessionCount: number;
                        /** Format: date-time */
                        lastSessionAt: string | null;
                        attendanceRate: number | null;
                        liveSession: {
                            /** Format: uuid */
                            id: string;
                            /** Format: date-time */
                            startedAt: string;
                            checkedInCount: number;
                        } | null;
                    };
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    archiveClass: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                classId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** Format: uuid */
                        id: string;
                        /** Format: uuid */
                        ownerId: string;
                        ownerName: string;
                        name: string;
                        term: string | null;
                        joinCode: string;
                        /** @enum {string} */
                        defaultMode: "in_class" | "online" | "hybrid";
                        timeZone: string;
                        /** @enum {string} */
                        externalIdType: "institution" | "email" | "canvas";
                        archived: boolean;
                        /** Format: date-time */
                        createdAt: string;
                        /** @enum {string} */
                        role: "owner" | "assistant";
                        hasCloudBackup: boolean;
                        studentCount: number;
                        pendingCount: number;
                        sessionCount: number;
                        /** Format: date-time */
                        lastSessionAt: string | null;
                        attendanceRate: number | null;
                        liveSession: {
                            /** Format: uuid */
                            id: string;
                            /** Format: date-time */
                            startedAt: string;
                            checkedInCount: number;
                        } | null;
                    };
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    unarchiveClass: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                classId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** Format: uuid */
                        id: string;
                        /** Format: uuid */
                        ownerId: string;
                        ownerName: string;
                        name: string;
                        term: string | null;
                        joinCode: string;
                        /** @enum {string} */
                        defaultMode: "in_class" | "online" | "hybrid";
                        timeZone: string;
                        /** @enum {string} */
                        externalIdType: "institution" | "email" | "canvas";
                        archived: boolean;
                        /** Format: date-time */
                        createdAt: string;
                        /** @enum {string} */
                        role: "owner" | "assistant";
                        hasCloudBackup: boolean;
                        studentCount: number;
                        pendingCount: number;
                        sessionCount: number;
                        /** Format: date-time */
                        lastSessionAt: string | null;
                        attendanceRate: number | null;
                        liveSession: {
                            /** Format: uuid */
                            id: string;
                            /** Format: date-time */
                            startedAt: string;
                            checkedInCount: number;
                        } | null;
                    };
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    listComments: {
        parameters: {
            query?: {
                cursor?: string;
                limit?: number;
            };
            header?: never;
            path: {
                postId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: {
                            /** Format: uuid */
                            id: string;
                            /** Format: uuid */
                            postId: string;
                            /** Format: uuid */
                            authorId: string | null;
                            authorName: string | null;
                            body: string;
                            /** Format: date-time */
                            createdAt: string;
                        }[];
                        nextCursor?: string;
                    };
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    createComment: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                postId: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    /** Format: non-blank-text */
                    body: string;
                    /** Format: uuid */
                    id?: string;
                };
            };
        };
        responses: {
            /** @description Default Response */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** Format: uuid */
                        id: string;
                        /** Format: uuid */
                        postId: string;
                        /** Format: uuid */
                        authorId: string | null;
                        authorName: string | null;
                        body: string;
                        /** Format: date-time */
                        createdAt: string;
                    };
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    deleteComment: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                commentId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description No content */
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
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    listPosts: {
        parameters: {
            query?: {
                search?: string;
                category?: "biology" | "mathematics" | "chemistry" | "physics" | "computing" | "engineering" | "statistics" | "health" | "psychology" | "economics" | "business" | "law" | "history" | "languages" | "humanities" | "arts" | "teaching" | "other";
                authorId?: string;
                isFollowing?: boolean;
                sort?: "newest" | "most_liked";
                cursor?: string;
                limit?: number;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: {
                            /** Format: uuid */
                            id: string;
                            /** Format: uuid */
                            activityId: string;
                            /** Format: uuid */
                            authorId: string;
                            authorName: string;
                            /** @enum {string} */
                            kind: "quiz" | "poll";
                            title: string;
                            /** @enum {string} */
                            category: "biology" | "mathematics" | "chemistry" | "physics" | "computing" | "engineering" | "statistics" | "health" | "psychology" | "economics" | "business" | "law" | "history" | "languages" | "humanities" | "arts" | "teaching" | "other";
                            questionCount: number;
                            commentCount: number;
                            /** Format: date-time */
                            publishedAt: string;
                            likeCount: number;
                            isLiked: boolean;
                        }[];
                        nextCursor?: string;
                    };
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    createPost: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    /** Format: uuid */
                    activityId: string;
                    /** @enum {string} */
                    category: "biology" | "mathematics" | "chemistry" | "physics" | "computing" | "engineering" | "statistics" | "health" | "psychology" | "economics" | "business" | "law" | "history" | "languages" | "humanities" | "arts" | "teaching" | "other";
                };
            };
        };
        responses: {
            /** @description Default Response */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** Format: uuid */
                        id: string;
                        /** Format: uuid */
                        activityId: string;
                        /** Format: uuid */
                        authorId: string;
                        authorName: string;
                        /** @enum {string} */
                        kind: "quiz" | "poll";
                        title: string;
                        /** @enum {string} */
                        category: "biology" | "mathematics" | "chemistry" | "physics" | "computing" | "engineering" | "statistics" | "health" | "psychology" | "economics" | "business" | "law" | "history" | "languages" | "humanities" | "arts" | "teaching" | "other";
                        questionCount: number;
                        commentCount: number;
                        /** Format: date-time */
                        publishedAt: string;
                        likeCount: number;
                        isLiked: boolean;
                        authorInstitution: string | null;
                        secondsPerQuestion: number;
                        questions: {
                            /** Format: uuid */
                            id: string;
                            /** @enum {string} */
                            type: "single" | "multiple" | "true_false" | "short_text" | "rating";
                            prompt: string;
                            choices: string[];
                            correct: number[] | null;
                            acceptedAnswers: string[] | null;
                            tags: string[];
                            isImported: boolean;
                        }[];
                    };
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    getPost: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                postId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** Format: uuid */
                        id: string;
                        /** Format: uuid */
                        activityId: string;
                        /** Format: uuid */
                        authorId: string;
                        authorName: string;
                        /** @enum {string} */
                        kind: "quiz" | "poll";
                        title: string;
                        /** @enum {string} */
                        category: "biology" | "mathematics" | "chemistry" | "physics" | "computing" | "engineering" | "statistics" | "health" | "psychology" | "economics" | "business" | "law" | "history" | "languages" | "humanities" | "arts" | "teaching" | "other";
                        questionCount: number;
                        commentCount: number;
                        /** Format: date-time */
                        publishedAt: string;
                        likeCount: number;
                        isLiked: boolean;
                        authorInstitution: string | null;
                        secondsPerQuestion: number;
                        questions: {
                            /** Format: uuid */
                            id: string;
                            /** @enum {string} */
                            type: "single" | "multiple" | "true_false" | "short_text" | "rating";
                            prompt: string;
                            choices: string[];
                            correct: number[] | null;
                            acceptedAnswers: string[] | null;
                            tags: string[];
                            isImported: boolean;
                        }[];
                    };
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    deletePost: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                postId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description No content */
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
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    likePost: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                postId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        likeCount: number;
                        isLiked: boolean;
                    };
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    unlikePost: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                postId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        likeCount: number;
                        isLiked: boolean;
                    };
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    importPost: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                postId: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    questionIds?: string[];
                } | null;
            };
        };
        responses: {
            /** @description Default Response */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: {
                            /** Format: uuid */
                            id: string;
                            /** Format: uuid */
                            ownerId: string;
                            /** @enum {string} */
                            type: "single" | "multiple" | "true_false" | "short_text" | "rating";
                            prompt: string;
                            choices: string[];
                            correct: number[] | null;
                            acceptedAnswers: string[] | null;
                            tags: string[];
                            /** Format: uuid */
                            sourceQuestionId: string | null;
                            /** Format: uuid */
                            sourcePostId: string | null;
                            /** Format: date-time */
                            createdAt: string;
                            useCount: number;
                            correctRate: number | null;
                        }[];
                    };
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    createActivityFromPost: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                postId: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    /** Format: uuid */
                    classId: string | null;
                    /** Format: uuid */
                    id?: string;
                };
            };
        };
        responses: {
            /** @description Default Response */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** Format: uuid */
                        id: string;
                        /** Format: uuid */
                        ownerId: string;
                        /** Format: uuid */
                        classId: string | null;
                        className: string | null;
                        classArchived: boolean;
                        /** @enum {string} */
                        kind: "quiz" | "poll";
                        title: string;
                        questionIds: string[];
                        secondsPerQuestion: number;
                        checkedInOnly: boolean;
                        /** @enum {string} */
                        visibility: "private" | "class" | "public";
                        /** @enum {string|null} */
                        category: "biology" | "mathematics" | "chemistry" | "physics" | "computing" | "engineering" | "statistics" | "health" | "psychology" | "economics" | "business" | "law" | "history" | "languages" | "humanities" | "arts" | "teaching" | "other" | null;
                        /** @enum {string} */
                        state: "draft" | "published" | "live" | "closed";
                        runCount: number;
                        /** Format: uuid */
                        postId: string | null;
                        /** Format: date-time */
                        createdAt: string;
                        /** @enum {string} */
                        role: "owner" | "assistant";
                        isPostOutdated: boolean;
                        questions: {
                            /** Format: uuid */
                            id: string;
                            /** @enum {string} */
                            type: "single" | "multiple" | "true_false" | "short_text" | "rating";
                            prompt: string;
                            choices: string[];
                            correct: number[] | null;
                            acceptedAnswers: string[] | null;
                            tags: string[];
                        }[];
                    };
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    createDisplay: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        displayToken: string;
                        pairingCode: string;
                    };
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    getDisplayState: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** Format: date-time */
                        serverTime: string;
                        pairingCode?: string;
                        classRecord?: {
                            name: string;
                            joinCode: string;
                            timeZone: string;
                        };
                        session?: {
                            /** Format: uuid */
                            id: string;
                            /** Format: uuid */
                            classId: string;
                            /** Format: uuid */
                            activityId: string | null;
                            /** @enum {string} */
                            mode: "in_class" | "online" | "hybrid";
                            /** @enum {string} */
                            state: "live" | "ended";
                            lateAfterMin: number;
                            /** Format: date-time */
                            startedAt: string;
                            /** Format: date-time */
                            lateAt: string;
                            /** Format: date-time */
                            endedAt: string | null;
                            checkedInCount: number;
                            studentCount: number;
                            windows: {
                                /** Format: date-time */
                                startsAt: string;
                                /** Format: date-time */
                                endsAt: string;
                                qrSvg: string;
                                fallbackCode: string | null;
                            }[];
                        } | null;
                        run?: {
                            /** Format: uuid */
                            id: string;
                            /** Format: uuid */
                            classId: string;
                            className: string;
                            /** Format: uuid */
                            activityId: string | null;
                            /** Format: uuid */
                            sessionId: string | null;
                            /** @enum {string} */
                            kind: "quiz" | "poll";
                            /** @enum {string} */
                            pacing: "live" | "self_paced";
                            title: string;
                            questionCount: number;
                            secondsPerQuestion: number;
                            checkedInOnly: boolean;
                            anonymous: boolean;
                            /** Format: date-time */
                            startedAt: string;
                            /** Format: date-time */
                            closesAt: string | null;
                            /** Format: date-time */
                            endedAt: string | null;
                            stateVersion: number;
                            question: {
                                /** Format: uuid */
                                id: string;
                                questionIndex: number;
                                roundNumber: number;
                                /** @enum {string} */
                                type: "single" | "multiple" | "true_false" | "short_text" | "rating";
                                prompt: string;
                                choices: string[];
                                voided: boolean;
                                /** Format: date-time */
                                openedAt: string | null;
                                /** Format: date-time */
                                closesAt: string | null;
                                /** Format: date-time */
                                closedAt: string | null;
                                /** Format: date-time */
                                revealedAt: string | null;
                                correct?: number[] | null;
                                acceptedAnswers?: string[] | null;
                                /** @description A response is correct when this list includes its `normalizedAnswer`. */
                                normalizedKey?: string[] | null;
                                distribution?: {
                                    answeredCount: number;
                                    correctCount: number;
                                    /** @description True in an anonymous poll until the question closes with at least 5 answers. */
                                    isWithheld: boolean;
                                    /** @description One count per choice, or per rating from 1 to 5. */
                                    counts: number[];
                                    textAnswers: {
                                        text: string;
                                        normalizedAnswer: string;
                                        count: number;
                                        isCorrect: boolean | null;
                                    }[];
                                    mean: number | null;
                                };
                                previousDistribution?: {
                                    answeredCount: number;
                                    correctCount: number;
                                    /** @description True in an anonymous poll until the question closes with at least 5 answers. */
                                    isWithheld: boolean;
                                    /** @description One count per choice, or per rating from 1 to 5. */
                                    counts: number[];
                                    textAnswers: {
                                        text: string;
                                        normalizedAnswer: string;
                                        count: number;
                                        isCorrect: boolean | null;
                                    }[];
                                    mean: number | null;
                                };
                            } | null;
                            answeredCount: number;
                            eligibleCount: number;
                        } | null;
                    };
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    listDisplays: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                classId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: {
                            /** Format: uuid */
                            id: string;
                            /** Format: date-time */
                            pairedAt: string;
                        }[];
                    };
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    pairDisplay: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                classId: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    /** Format: non-blank-text */
                    pairingCode: string;
                };
            };
        };
        responses: {
            /** @description Default Response */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** Format: uuid */
                        id: string;
                        /** Format: date-time */
                        pairedAt: string;
                    };
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    unpairDisplay: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                classId: string;
                displayId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description No content */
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
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    listEnrollmentRequests: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                classId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: {
                            /** Format: uuid */
                            id: string;
                            /** Format: uuid */
                            accountId: string;
                            name: string;
                            email: string;
                            externalId: string | null;
                            /** @enum {string} */
                            reason: "roster_match" | "no_match" | "same_name" | "different_rows" | "row_linked" | "row_removed";
                            matches: {
                                /** Format: uuid */
                                id: string;
                                externalId: string;
                                name: string;
                                /** @enum {string} */
                                status: "enrolled" | "removed";
                                /** Format: uuid */
                                accountId: string | null;
                            }[];
                            checkInCount: number;
                            /** Format: date-time */
                            createdAt: string;
                        }[];
                    };
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    approveAllEnrollmentRequests: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                classId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        approvedCount: number;
                        skippedCount: number;
                    };
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    approveEnrollmentRequest: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                classId: string;
                requestId: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    /** Format: uuid */
                    studentId?: string;
                    /** @description Unlinks the account that studentId already has. Owner only. */
                    replaceLink?: boolean;
                    /**
                     * Format: non-blank-text
                     * @description The ID of a new student; defaults to the request's ID, then its email.
                     */
                    externalId?: string;
                } | null;
            };
        };
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** Format: uuid */
                        id: string;
                        externalId: string;
                        name: string;
                        /** @enum {string} */
                        status: "enrolled" | "removed";
                        /** Format: uuid */
                        accountId: string | null;
                        /** Format: uuid */
                        classId: string;
                        email: string | null;
                        username: string | null;
                        /** @enum {number} */
                        timeMultiplier: 1 | 1.5 | 2;
                        attendanceRate: number | null;
                        accountName: string | null;
                        accountEmail: string | null;
                        /** Format: date-time */
                        linkedAt: string | null;
                    };
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    declineEnrollmentRequest: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                classId: string;
                requestId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description No content */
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
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    listEnrollments: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: {
                            /** Format: uuid */
                            classId: string;
                            className: string;
                            term: string | null;
                            timeZone: string;
                            instructorName: string;
                            archived: boolean;
                            /** @enum {string} */
                            status: "enrolled" | "pending";
                            /** @description Of the linked roster row, whose name is never sent. */
                            initials: string | null;
                            canUndoLink: boolean;
                            attendedCount: number;
                            recordCount: number;
                            attendanceRate: number | null;
                            liveSession: {
                                /** Format: uuid */
                                id: string;
                                /** @enum {string} */
                                mode: "in_class" | "online" | "hybrid";
                                /** Format: date-time */
                                lateAt: string;
                                /** @enum {string|null} */
                                status: "present" | "late" | "absent" | "excused" | null;
                                hasPendingCheckIn: boolean;
                            } | null;
                        }[];
                    };
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    joinClass: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    /** Format: non-blank-text */
                    joinCode: string;
                    /** Format: text */
                    externalId?: string | null;
                };
            };
        };
        responses: {
            /** @description Default Response */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** Format: uuid */
                        classId: string;
                        className: string;
                        term: string | null;
                        timeZone: string;
                        instructorName: string;
                        archived: boolean;
                        /** @enum {string} */
                        status: "enrolled" | "pending";
                        /** @description Of the linked roster row, whose name is never sent. */
                        initials: string | null;
                        canUndoLink: boolean;
                        attendedCount: number;
                        recordCount: number;
                        attendanceRate: number | null;
                        liveSession: {
                            /** Format: uuid */
                            id: string;
                            /** @enum {string} */
                            mode: "in_class" | "online" | "hybrid";
                            /** Format: date-time */
                            lateAt: string;
                            /** @enum {string|null} */
                            status: "present" | "late" | "absent" | "excused" | null;
                            hasPendingCheckIn: boolean;
                        } | null;
                    };
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    listOwnAttendance: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                classId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: {
                            /** Format: uuid */
                            sessionId: string;
                            /** Format: date-time */
                            startedAt: string;
                            /** @enum {string} */
                            status: "present" | "late" | "absent" | "excused";
                            /** @enum {string|null} */
                            method: "qr" | "code" | "manual" | null;
                            /** Format: date-time */
                            checkedInAt: string | null;
                        }[];
                    };
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    withdrawEnrollmentRequest: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                classId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description No content */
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
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    undoEnrollmentLink: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                classId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description No content */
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
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    getGradebookSummary: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                classId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        className: string;
                        /** @enum {string} */
                        externalIdType: "institution" | "email" | "canvas";
                        studentCount: number;
                        sessionCount: number;
                        quizCount: number;
                        missingUsernameCount: number;
                    };
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    exportGradebook: {
        parameters: {
            query?: {
                layout?: "spreadsheet" | "canvas" | "moodle" | "blackboard" | "brightspace";
                missedQuiz?: "blank" | "zero";
            };
            header?: never;
            path: {
                classId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The gradebook */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "text/csv": string;
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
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
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {string} */
                        status: "ok";
                    };
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    getReadiness: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {string} */
                        status: "ok";
                    };
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    reportPost: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                postId: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    /** @enum {string} */
                    reason: "spam" | "abuse" | "copyright" | "privacy" | "other";
                };
            };
        };
        responses: {
            /** @description No content */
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
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    reportComment: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                commentId: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    /** @enum {string} */
                    reason: "spam" | "abuse" | "copyright" | "privacy" | "other";
                };
            };
        };
        responses: {
            /** @description No content */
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
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    getCurrentQuestion: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                runId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** Format: date-time */
                        serverTime: string;
                        run: {
                            /** Format: uuid */
                            id: string;
                            /** Format: uuid */
                            classId: string;
                            className: string;
                            /** Format: uuid */
                            activityId: string | null;
                            /** Format: uuid */
                            sessionId: string | null;
                            /** @enum {string} */
                            kind: "quiz" | "poll";
                            /** @enum {string} */
                            pacing: "live" | "self_paced";
                            title: string;
                            questionCount: number;
                            secondsPerQuestion: number;
                            checkedInOnly: boolean;
                            anonymous: boolean;
                            /** Format: date-time */
                            startedAt: string;
                            /** Format: date-time */
                            closesAt: string | null;
                            /** Format: date-time */
                            endedAt: string | null;
                            stateVersion: number;
                        };
                        question: {
                            /** Format: uuid */
                            id: string;
                            questionIndex: number;
                            roundNumber: number;
                            /** @enum {string} */
                            type: "single" | "multiple" | "true_false" | "short_text" | "rating";
                            prompt: string;
                            choices: string[];
                            voided: boolean;
                            /** Format: date-time */
                            openedAt: string | null;
                            /** Format: date-time */
                            closesAt: string | null;
                            /** Format: date-time */
                            closedAt: string | null;
                            /** Format: date-time */
                            revealedAt: string | null;
                            correct?: number[] | null;
                            acceptedAnswers?: string[] | null;
                            /** @description A response is correct when this list includes its `normalizedAnswer`. */
                            normalizedKey?: string[] | null;
                            distribution?: {
                                answeredCount: number;
                                correctCount: number;
                                /** @description True in an anonymous poll until the question closes with at least 5 answers. */
                                isWithheld: boolean;
                                /** @description One count per choice, or per rating from 1 to 5. */
                                counts: number[];
                                textAnswers: {
                                    text: string;
                                    normalizedAnswer: string;
                                    count: number;
                                    isCorrect: boolean | null;
                                }[];
                                mean: number | null;
                            };
                            previousDistribution?: {
                                answeredCount: number;
                                correctCount: number;
                                /** @description True in an anonymous poll until the question closes with at least 5 answers. */
                                isWithheld: boolean;
                                /** @description One count per choice, or per rating from 1 to 5. */
                                counts: number[];
                                textAnswers: {
                                    text: string;
                                    normalizedAnswer: string;
                                    count: number;
                                    isCorrect: boolean | null;
                                }[];
                                mean: number | null;
                            };
                        } | null;
                        /**
                         * Format: date-time
                         * @description Includes the student's extra time.
                         */
                        deadline: string | null;
                        timeMultiplier: number;
                        needsCheckIn: boolean;
                        response: {
                            /** Format: uuid */
                            runQuestionId: string;
                            answer: {
                                choiceIndexes?: number[];
                                /** Format: non-blank-text */
                                text?: string;
                                rating?: number;
                            };
                            normalizedAnswer: string;
                            /** Format: date-time */
                            submittedAt: string;
                            isCorrect?: boolean | null;
                        } | null;
                        /** @description The first question of a self-paced run that the student has not started. */
                        nextQuestionIndex: number | null;
                    };
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    startRunQuestion: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                runId: string;
                questionIndex: number;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** Format: date-time */
                        serverTime: string;
                        run: {
                            /** Format: uuid */
                            id: string;
                            /** Format: uuid */
                            classId: string;
                            className: string;
                            /** Format: uuid */
                            activityId: string | null;
                            /** Format: uuid */
                            sessionId: string | null;
                            /** @enum {string} */
                            kind: "quiz" | "poll";
                            /** @enum {string} */
                            pacing: "live" | "self_paced";
                            title: string;
                            questionCount: number;
                            secondsPerQuestion: number;
                            checkedInOnly: boolean;
                            anonymous: boolean;
                            /** Format: date-time */
                            startedAt: string;
                            /** Format: date-time */
                            closesAt: string | null;
                            /** Format: date-time */
                            endedAt: string | null;
                            stateVersion: number;
                        };
                        question: {
                            /** Format: uuid */
                            id: string;
                            questionIndex: number;
                            roundNumber: number;
                            /** @enum {string} */
                            type: "single" | "multiple" | "true_false" | "short_text" | "rating";
                            prompt: string;
                            choices: string[];
                            voided: boolean;
                            /** Format: date-time */
                            openedAt: string | null;
                            /** Format: date-time */
                            closesAt: string | null;
                            /** Format: date-time */
                            closedAt: string | null;
                            /** Format: date-time */
                            revealedAt: string | null;
                            correct?: number[] | null;
                            acceptedAnswers?: string[] | null;
                            /** @description A response is correct when this list includes its `normalizedAnswer`. */
                            normalizedKey?: string[] | null;
                            distribution?: {
                                answeredCount: number;
                                correctCount: number;
                                /** @description True in an anonymous poll until the question closes with at least 5 answers. */
                                isWithheld: boolean;
                                /** @description One count per choice, or per rating from 1 to 5. */
                                counts: number[];
                                textAnswers: {
                                    text: string;
                                    normalizedAnswer: string;
                                    count: number;
                                    isCorrect: boolean | null;
                                }[];
                                mean: number | null;
                            };
                            previousDistribution?: {
                                answeredCount: number;
                                correctCount: number;
                                /** @description True in an anonymous poll until the question closes with at least 5 answers. */
                                isWithheld: boolean;
                                /** @description One count per choice, or per rating from 1 to 5. */
                                counts: number[];
                                textAnswers: {
                                    text: string;
                                    normalizedAnswer: string;
                                    count: number;
                                    isCorrect: boolean | null;
                                }[];
                                mean: number | null;
                            };
                        } | null;
                        /**
                         * Format: date-time
                         * @description Includes the student's extra time.
                         */
                        deadline: string | null;
                        timeMultiplier: number;
                        needsCheckIn: boolean;
                        response: {
                            /** Format: uuid */
                            runQuestionId: string;
                            answer: {
                                choiceIndexes?: number[];
                                /** Format: non-blank-text */
                                text?: string;
                                rating?: number;
                            };
                            normalizedAnswer: string;
                            /** Format: date-time */
                            submittedAt: string;
                            isCorrect?: boolean | null;
                        } | null;
                        /** @description The first question of a self-paced run that the student has not started. */
                        nextQuestionIndex: number | null;
                    };
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    getRunReview: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                runId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        run: {
                            /** Format: uuid */
                            id: string;
                            /** Format: uuid */
                            classId: string;
                            className: string;
                            /** Format: uuid */
                            activityId: string | null;
                            /** Format: uuid */
                            sessionId: string | null;
                            /** @enum {string} */
                            kind: "quiz" | "poll";
                            /** @enum {string} */
                            pacing: "live" | "self_paced";
                            title: string;
                            questionCount: number;
                            secondsPerQuestion: number;
                            checkedInOnly: boolean;
                            anonymous: boolean;
                            /** Format: date-time */
                            startedAt: string;
                            /** Format: date-time */
                            closesAt: string | null;
                            /** Format: date-time */
                            endedAt: string | null;
                            stateVersion: number;
                        };
                        result: {
                            score: number | null;
                            correctCount: number | null;
                            scoredCount: number | null;
                            excused: boolean;
                        } | null;
                        items: {
                            question: {
                                /** Format: uuid */
                                id: string;
                                questionIndex: number;
                                roundNumber: number;
                                /** @enum {string} */
                                type: "single" | "multiple" | "true_false" | "short_text" | "rating";
                                prompt: string;
                                choices: string[];
                                voided: boolean;
                                /** Format: date-time */
                                openedAt: string | null;
                                /** Format: date-time */
                                closesAt: string | null;
                                /** Format: date-time */
                                closedAt: string | null;
                                /** Format: date-time */
                                revealedAt: string | null;
                                correct?: number[] | null;
                                acceptedAnswers?: string[] | null;
                                /** @description A response is correct when this list includes its `normalizedAnswer`. */
                                normalizedKey?: string[] | null;
                                distribution?: {
                                    answeredCount: number;
                                    correctCount: number;
                                    /** @description True in an anonymous poll until the question closes with at least 5 answers. */
                                    isWithheld: boolean;
                                    /** @description One count per choice, or per rating from 1 to 5. */
                                    counts: number[];
                                    textAnswers: {
                                        text: string;
                                        normalizedAnswer: string;
                                        count: number;
                                        isCorrect: boolean | null;
                                    }[];
                                    mean: number | null;
                                };
                                previousDistribution?: {
                                    answeredCount: number;
                                    correctCount: number;
                                    /** @description True in an anonymous poll until the question closes with at least 5 answers. */
                                    isWithheld: boolean;
                                    /** @description One count per choice, or per rating from 1 to 5. */
                                    counts: number[];
                                    textAnswers: {
                                        text: string;
                                        normalizedAnswer: string;
                                        count: number;
                                        isCorrect: boolean | null;
                                    }[];
                                    mean: number | null;
                                };
                            };
                            response: {
                                /** Format: uuid */
                                runQuestionId: string;
                                answer: {
                                    choiceIndexes?: number[];
                                    /** Format: non-blank-text */
                                    text?: string;
                                    rating?: number;
                                };
                                normalizedAnswer: string;
                                /** Format: date-time */
                                submittedAt: string;
                                isCorrect?: boolean | null;
                            } | null;
                        }[];
                    };
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    listOpenRuns: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** Format: date-time */
                        serverTime: string;
                        items: {
                            /** Format: uuid */
                            id: string;
                            /** Format: uuid */
                            classId: string;
                            className: string;
                            /** Format: uuid */
                            activityId: string | null;
                            /** Format: uuid */
                            sessionId: string | null;
                            /** @enum {string} */
                            kind: "quiz" | "poll";
                            /** @enum {string} */
                            pacing: "live" | "self_paced";
                            title: string;
                            questionCount: number;
                            secondsPerQuestion: number;
                            checkedInOnly: boolean;
                            anonymous: boolean;
                            /** Format: date-time */
                            startedAt: string;
                            /** Format: date-time */
                            closesAt: string | null;
                            /** Format: date-time */
                            endedAt: string | null;
                            stateVersion: number;
                            startedCount: number;
                            responseCount: number;
                        }[];
                    };
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    listOwnRuns: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                classId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: {
                            /** Format: uuid */
                            id: string;
                            /** Format: uuid */
                            classId: string;
                            className: string;
                            /** Format: uuid */
                            activityId: string | null;
                            /** Format: uuid */
                            sessionId: string | null;
                            /** @enum {string} */
                            kind: "quiz" | "poll";
                            /** @enum {string} */
                            pacing: "live" | "self_paced";
                            title: string;
                            questionCount: number;
                            secondsPerQuestion: number;
                            checkedInOnly: boolean;
                            anonymous: boolean;
                            /** Format: date-time */
                            startedAt: string;
                            /** Format: date-time */
                            closesAt: string | null;
                            /** Format: date-time */
                            endedAt: string | null;
                            stateVersion: number;
                            startedCount: number;
                            responseCount: number;
                            result: {
                                score: number | null;
                                correctCount: number | null;
                                scoredCount: number | null;
                                excused: boolean;
                            } | null;
                        }[];
                        upcomingActivities: {
                            /** Format: uuid */
                            id: string;
                            /** @enum {string} */
                            kind: "quiz" | "poll";
                            title: string;
                            questionCount: number;
                        }[];
                    };
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    getActivityLink: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                activityId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** Format: uuid */
                        classId: string;
                        /** Format: uuid */
                        runId: string | null;
                    };
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    listPlans: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: {
                            /** @enum {string} */
                            id: "free" | "instructor" | "associate" | "professor";
                            maxClasses: number | null;
                            maxStudents: number;
                            analyticsMonths: number | null;
                            hasPdfExport: boolean;
                            hasCloudBackup: boolean;
                        }[];
                    };
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    getProfile: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                profileId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** Format: uuid */
                        id: string;
                        displayName: string;
                        institution: string | null;
                        bio: string | null;
                        isPublic: boolean;
                        postCount: number;
                        followerCount: number;
                        followingCount: number;
                        isFollowed: boolean;
                    };
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    listFollowers: {
        parameters: {
            query?: {
                cursor?: string;
                limit?: number;
            };
            header?: never;
            path: {
                profileId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: {
                            /** Format: uuid */
                            id: string;
                            displayName: string;
                            institution: string | null;
                        }[];
                        nextCursor?: string;
                    };
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    listFollowing: {
        parameters: {
            query?: {
                cursor?: string;
                limit?: number;
            };
            header?: never;
            path: {
                profileId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: {
                            /** Format: uuid */
                            id: string;
                            displayName: string;
                            institution: string | null;
                        }[];
                        nextCursor?: string;
                    };
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    followProfile: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                profileId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description No content */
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
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    unfollowProfile: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                profileId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description No content */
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
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    listBlockedProfiles: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: {
                            /** Format: uuid */
                            id: string;
                            displayName: string;
                            institution: string | null;
                        }[];
                    };
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    blockProfile: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                profileId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description No content */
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
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    unblockProfile: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                profileId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description No content */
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
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    previewQuestionImport: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    rows: {
                        lineNumber: number;
                        /** @enum {string} */
                        type: "single" | "multiple" | "true_false" | "short_text" | "rating";
                        /** Format: text */
                        prompt: string;
                        choices?: string[];
                        correct?: number[];
                        acceptedAnswers?: string[];
                        tags?: string[];
                    }[];
                };
            };
        };
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        validRows: {
                            lineNumber: number;
                            /** @enum {string} */
                            type: "single" | "multiple" | "true_false" | "short_text" | "rating";
                            prompt: string;
                            choices: string[];
                            correct: number[] | null;
                            acceptedAnswers: string[] | null;
                            tags: string[];
                        }[];
                        duplicateRows: {
                            lineNumber: number;
                            prompt: string;
                            reason: string;
                        }[];
                        rejectedRows: {
                            lineNumber: number;
                            prompt: string;
                            reason: string;
                        }[];
                    };
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    commitQuestionImport: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    rows: {
                        lineNumber: number;
                        /** @enum {string} */
                        type: "single" | "multiple" | "true_false" | "short_text" | "rating";
                        /** Format: text */
                        prompt: string;
                        choices?: string[];
                        correct?: number[];
                        acceptedAnswers?: string[];
                        tags?: string[];
                    }[];
                };
            };
        };
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        validRows: {
                            lineNumber: number;
                            /** @enum {string} */
                            type: "single" | "multiple" | "true_false" | "short_text" | "rating";
                            prompt: string;
                            choices: string[];
                            correct: number[] | null;
                            acceptedAnswers: string[] | null;
                            tags: string[];
                        }[];
                        duplicateRows: {
                            lineNumber: number;
                            prompt: string;
                            reason: string;
                        }[];
                        rejectedRows: {
                            lineNumber: number;
                            prompt: string;
                            reason: string;
                        }[];
                    };
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    listQuestions: {
        parameters: {
            query?: {
                search?: string;
                type?: "single" | "multiple" | "true_false" | "short_text" | "rating";
                tag?: string;
                cursor?: string;
                limit?: number;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: {
                            /** Format: uuid */
                            id: string;
                            /** Format: uuid */
                            ownerId: string;
                            /** @enum {string} */
                            type: "single" | "multiple" | "true_false" | "short_text" | "rating";
                            prompt: string;
                            choices: string[];
                            correct: number[] | null;
                            acceptedAnswers: string[] | null;
                            tags: string[];
                            /** Format: uuid */
                            sourceQuestionId: string | null;
                            /** Format: uuid */
                            sourcePostId: string | null;
                            /** Format: date-time */
                            createdAt: string;
                            useCount: number;
                            correctRate: number | null;
                        }[];
                        totalCount: number;
                        nextCursor?: string;
                    };
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    createQuestion: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    /** @enum {string} */
                    type: "single" | "multiple" | "true_false" | "short_text" | "rating";
                    /** Format: non-blank-text */
                    prompt: string;
                    /** Format: uuid */
                    id?: string;
                    choices?: string[] | null;
                    correct?: number[] | null;
                    acceptedAnswers?: string[] | null;
                    tags?: string[] | null;
                };
            };
        };
        responses: {
            /** @description Default Response */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** Format: uuid */
                        id: string;
                        /** Format: uuid */
                        ownerId: string;
                        /** @enum {string} */
                        type: "single" | "multiple" | "true_false" | "short_text" | "rating";
                        prompt: string;
                        choices: string[];
                        correct: number[] | null;
                        acceptedAnswers: string[] | null;
                        tags: string[];
                        /** Format: uuid */
                        sourceQuestionId: string | null;
                        /** Format: uuid */
                        sourcePostId: string | null;
                        /** Format: date-time */
                        createdAt: string;
                        useCount: number;
                        correctRate: number | null;
                        activities: {
                            /** Format: uuid */
                            id: string;
                            title: string;
                        }[];
                        sourcePost: {
                            /** Format: uuid */
                            id: string;
                            title: string;
                            authorName: string;
                        } | null;
                    };
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    listQuestionTags: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: {
                            tag: string;
                            questionCount: number;
                        }[];
                    };
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    getQuestion: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                questionId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** Format: uuid */
                        id: string;
                        /** Format: uuid */
                        ownerId: string;
                        /** @enum {string} */
                        type: "single" | "multiple" | "true_false" | "short_text" | "rating";
                        prompt: string;
                        choices: string[];
                        correct: number[] | null;
                        acceptedAnswers: string[] | null;
                        tags: string[];
                        /** Format: uuid */
                        sourceQuestionId: string | null;
                        /** Format: uuid */
                        sourcePostId: string | null;
                        /** Format: date-time */
                        createdAt: string;
                        useCount: number;
                        correctRate: number | null;
                        activities: {
                            /** Format: uuid */
                            id: string;
                            title: string;
                        }[];
                        sourcePost: {
                            /** Format: uuid */
                            id: string;
                            title: string;
                            authorName: string;
                        } | null;
                    };
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    updateQuestion: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                questionId: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    /** @enum {string} */
                    type: "single" | "multiple" | "true_false" | "short_text" | "rating";
                    /** Format: non-blank-text */
                    prompt: string;
                    choices?: string[] | null;
                    correct?: number[] | null;
                    acceptedAnswers?: string[] | null;
                    tags?: string[] | null;
                };
            };
        };
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** Format: uuid */
                        id: string;
                        /** Format: uuid */
                        ownerId: string;
                        /** @enum {string} */
                        type: "single" | "multiple" | "true_false" | "short_text" | "rating";
                        prompt: string;
                        choices: string[];
                        correct: number[] | null;
                        acceptedAnswers: string[] | null;
                        tags: string[];
                        /** Format: uuid */
                        sourceQuestionId: string | null;
                        /** Format: uuid */
                        sourcePostId: string | null;
                        /** Format: date-time */
                        createdAt: string;
                        useCount: number;
                        correctRate: number | null;
                        activities: {
                            /** Format: uuid */
                            id: string;
                            title: string;
                        }[];
                        sourcePost: {
                            /** Format: uuid */
                            id: string;
                            title: string;
                            authorName: string;
                        } | null;
                    };
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    deleteQuestion: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                questionId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description No content */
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
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    duplicateQuestion: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                questionId: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    /** Format: uuid */
                    id?: string;
                } | null;
            };
        };
        responses: {
            /** @description Default Response */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** Format: uuid */
                        id: string;
                        /** Format: uuid */
                        ownerId: string;
                        /** @enum {string} */
                        type: "single" | "multiple" | "true_false" | "short_text" | "rating";
                        prompt: string;
                        choices: string[];
                        correct: number[] | null;
                        acceptedAnswers: string[] | null;
                        tags: string[];
                        /** Format: uuid */
                        sourceQuestionId: string | null;
                        /** Format: uuid */
                        sourcePostId: string | null;
                        /** Format: date-time */
                        createdAt: string;
                        useCount: number;
                        correctRate: number | null;
                        activities: {
                            /** Format: uuid */
                            id: string;
                            title: string;
                        }[];
                        sourcePost: {
                            /** Format: uuid */
                            id: string;
                            title: string;
                            authorName: string;
                        } | null;
                    };
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    listReports: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: {
                            /** Format: uuid */
                            id: string;
                            /** Format: uuid */
                            ownerId: string;
                            /** Format: uuid */
                            classId: string;
                            className: string;
                            timeZone: string;
                            /** Format: date-time */
                            sessionStartedAt: string | null;
                            range: {
                                /** Format: date */
                                from: string | null;
                                /** Format: date */
                                to: string | null;
                            };
                            /** Format: uuid */
                            fileKey: string;
                            byteCount: number;
                            /** Format: date-time */
                            createdAt: string;
                        }[];
                    };
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    createReport: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    /** Format: uuid */
                    classId: string;
                    /** Format: uuid */
                    id?: string;
                    /** Format: uuid */
                    sessionId?: string;
                    range?: {
                        /** Format: date */
                        from?: string;
                        /** Format: date */
                        to?: string;
                    };
                };
            };
        };
        responses: {
            /** @description Default Response */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** Format: uuid */
                        id: string;
                        /** Format: uuid */
                        ownerId: string;
                        /** Format: uuid */
                        classId: string;
                        className: string;
                        timeZone: string;
                        /** Format: date-time */
                        sessionStartedAt: string | null;
                        range: {
                            /** Format: date */
                            from: string | null;
                            /** Format: date */
                            to: string | null;
                        };
                        /** Format: uuid */
                        fileKey: string;
                        byteCount: number;
                        /** Format: date-time */
                        createdAt: string;
                        url: string;
                    };
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    getReport: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                fileKey: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** Format: uuid */
                        id: string;
                        /** Format: uuid */
                        ownerId: string;
                        /** Format: uuid */
                        classId: string;
                        className: string;
                        timeZone: string;
                        /** Format: date-time */
                        sessionStartedAt: string | null;
                        range: {
                            /** Format: date */
                            from: string | null;
                            /** Format: date */
                            to: string | null;
                        };
                        /** Format: uuid */
                        fileKey: string;
                        byteCount: number;
                        /** Format: date-time */
                        createdAt: string;
                        url: string;
                    };
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    deleteReport: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                fileKey: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description No content */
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
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    downloadReport: {
        parameters: {
            query: {
                expires: number;
                signature: string;
            };
            header?: never;
            path: {
                fileKey: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The PDF */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/pdf": string;
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    createResponse: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                runId: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    /** Format: uuid */
                    runQuestionId: string;
                    answer: {
                        choiceIndexes?: number[];
                        /** Format: non-blank-text */
                        text?: string;
                        rating?: number;
                    };
                };
            };
        };
        responses: {
            /** @description Default Response */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** Format: uuid */
                        runQuestionId: string;
                        answer: {
                            choiceIndexes?: number[];
                            /** Format: non-blank-text */
                            text?: string;
                            rating?: number;
                        };
                        normalizedAnswer: string;
                        /** Format: date-time */
                        submittedAt: string;
                    };
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    getRunResults: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                runId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        run: {
                            /** Format: uuid */
                            id: string;
                            /** Format: uuid */
                            classId: string;
                            className: string;
                            /** Format: uuid */
                            activityId: string | null;
                            /** Format: uuid */
                            sessionId: string | null;
                            /** @enum {string} */
                            kind: "quiz" | "poll";
                            /** @enum {string} */
                            pacing: "live" | "self_paced";
                            title: string;
                            questionCount: number;
                            secondsPerQuestion: number;
                            checkedInOnly: boolean;
                            anonymous: boolean;
                            /** Format: date-time */
                            startedAt: string;
                            /** Format: date-time */
                            closesAt: string | null;
                            /** Format: date-time */
                            endedAt: string | null;
                            stateVersion: number;
                        };
                        /** @enum {string} */
                        role: "owner" | "assistant";
                        isReadOnly: boolean;
                        /** @description Every round of every question, in order. */
                        questions: {
                            /** Format: uuid */
                            id: string;
                            questionIndex: number;
                            roundNumber: number;
                            /** @enum {string} */
                            type: "single" | "multiple" | "true_false" | "short_text" | "rating";
                            prompt: string;
                            choices: string[];
                            voided: boolean;
                            /** Format: date-time */
                            openedAt: string | null;
                            /** Format: date-time */
                            closesAt: string | null;
                            /** Format: date-time */
                            closedAt: string | null;
                            /** Format: date-time */
                            revealedAt: string | null;
                            correct: number[] | null;
                            acceptedAnswers: string[] | null;
                            distribution: {
                                answeredCount: number;
                                correctCount: number;
                                /** @description True in an anonymous poll until the question closes with at least 5 answers. */
                                isWithheld: boolean;
                                /** @description One count per choice, or per rating from 1 to 5. */
                                counts: number[];
                                textAnswers: {
                                    text: string;
                                    normalizedAnswer: string;
                                    count: number;
                                    isCorrect: boolean | null;
                                }[];
                                mean: number | null;
                            };
                            eligibleCount: number;
                        }[];
                        respondentCount: number | null;
                        averageScore: number | null;
                        items: {
                            /** Format: uuid */
                            studentId: string;
                            externalId: string;
                            name: string;
                            excused: boolean;
                            score: number | null;
                            responseCount: number | null;
                            correctCount: number | null;
                            scoredCount: number | null;
                        }[];
                    };
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    listQuestionRounds: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                runId: string;
                questionIndex: number;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        run: {
                            /** Format: uuid */
                            id: string;
                            /** Format: uuid */
                            classId: string;
                            className: string;
                            /** Format: uuid */
                            activityId: string | null;
                            /** Format: uuid */
                            sessionId: string | null;
                            /** @enum {string} */
                            kind: "quiz" | "poll";
                            /** @enum {string} */
                            pacing: "live" | "self_paced";
                            title: string;
                            questionCount: number;
                            secondsPerQuestion: number;
                            checkedInOnly: boolean;
                            anonymous: boolean;
                            /** Format: date-time */
                            startedAt: string;
                            /** Format: date-time */
                            closesAt: string | null;
                            /** Format: date-time */
                            endedAt: string | null;
                            stateVersion: number;
                        };
                        isReadOnly: boolean;
                        normalizedKey: string[] | null;
                        items: {
                            /** Format: uuid */
                            id: string;
                            questionIndex: number;
                            roundNumber: number;
                            /** @enum {string} */
                            type: "single" | "multiple" | "true_false" | "short_text" | "rating";
                            prompt: string;
                            choices: string[];
                            voided: boolean;
                            /** Format: date-time */
                            openedAt: string | null;
                            /** Format: date-time */
                            closesAt: string | null;
                            /** Format: date-time */
                            closedAt: string | null;
                            /** Format: date-time */
                            revealedAt: string | null;
                            correct: number[] | null;
                            acceptedAnswers: string[] | null;
                            distribution: {
                                answeredCount: number;
                                correctCount: number;
                                /** @description True in an anonymous poll until the question closes with at least 5 answers. */
                                isWithheld: boolean;
                                /** @description One count per choice, or per rating from 1 to 5. */
                                counts: number[];
                                textAnswers: {
                                    text: string;
                                    normalizedAnswer: string;
                                    count: number;
                                    isCorrect: boolean | null;
                                }[];
                                mean: number | null;
                            };
                            eligibleCount: number;
                        }[];
                    };
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    createRound: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                runId: string;
                questionIndex: number;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    /** Format: uuid */
                    id?: string;
                } | null;
            };
        };
        responses: {
            /** @description Default Response */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** Format: uuid */
                        id: string;
                        questionIndex: number;
                        roundNumber: number;
                        /** @enum {string} */
                        type: "single" | "multiple" | "true_false" | "short_text" | "rating";
                        prompt: string;
                        choices: string[];
                        voided: boolean;
                        /** Format: date-time */
                        openedAt: string | null;
                        /** Format: date-time */
                        closesAt: string | null;
                        /** Format: date-time */
                        closedAt: string | null;
                        /** Format: date-time */
                        revealedAt: string | null;
                        correct: number[] | null;
                        acceptedAnswers: string[] | null;
                    };
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    correctRunQuestion: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                runId: string;
                questionIndex: number;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    correct?: number[] | null;
                    acceptedAnswers?: string[] | null;
                    voided?: boolean;
                };
            };
        };
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** Format: uuid */
                        id: string;
                        questionIndex: number;
                        roundNumber: number;
                        /** @enum {string} */
                        type: "single" | "multiple" | "true_false" | "short_text" | "rating";
                        prompt: string;
                        choices: string[];
                        voided: boolean;
                        /** Format: date-time */
                        openedAt: string | null;
                        /** Format: date-time */
                        closesAt: string | null;
                        /** Format: date-time */
                        closedAt: string | null;
                        /** Format: date-time */
                        revealedAt: string | null;
                        correct: number[] | null;
                        acceptedAnswers: string[] | null;
                    };
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    gradeTextAnswer: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                runId: string;
                questionIndex: number;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    /** Format: non-blank-text */
                    text: string;
                    isAccepted: boolean;
                };
            };
        };
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** Format: uuid */
                        id: string;
                        questionIndex: number;
                        roundNumber: number;
                        /** @enum {string} */
                        type: "single" | "multiple" | "true_false" | "short_text" | "rating";
                        prompt: string;
                        choices: string[];
                        voided: boolean;
                        /** Format: date-time */
                        openedAt: string | null;
                        /** Format: date-time */
                        closesAt: string | null;
                        /** Format: date-time */
                        closedAt: string | null;
                        /** Format: date-time */
                        revealedAt: string | null;
                        correct: number[] | null;
                        acceptedAnswers: string[] | null;
                    };
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    listStudentResponses: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                runId: string;
                studentId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: {
                            /** Format: uuid */
                            runQuestionId: string;
                            answer: {
                                choiceIndexes?: number[];
                                /** Format: non-blank-text */
                                text?: string;
                                rating?: number;
                            };
                            normalizedAnswer: string;
                            /** Format: date-time */
                            submittedAt: string;
                            questionIndex: number;
                            isCorrect: boolean | null;
                        }[];
                    };
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    setRunExcusal: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                runId: string;
                studentId: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    excused: boolean;
                };
            };
        };
        responses: {
            /** @description No content */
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
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    previewRoster: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                classId: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    rows: {
                        lineNumber: number;
                        externalId?: string | null;
                        name?: string | null;
                        email?: string | null;
                        username?: string | null;
                    }[];
                };
            };
        };
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        validRows: {
                            lineNumber: number;
                            externalId: string | null;
                            name: string | null;
                            email: string | null;
                            username: string | null;
                        }[];
                        duplicateRows: {
                            lineNumber: number;
                            externalId: string | null;
                            name: string | null;
                            email: string | null;
                            username: string | null;
                            /** @enum {string} */
                            reason: "id_in_file" | "id_in_class" | "email_in_class";
                        }[];
                        rejectedRows: {
                            lineNumber: number;
                            externalId: string | null;
                            name: string | null;
                            email: string | null;
                            username: string | null;
                            /** @enum {string} */
                            reason: "missing_id" | "missing_name" | "invalid_characters" | "scientific_notation_id" | "id_too_long" | "name_too_long" | "username_too_long" | "invalid_email";
                        }[];
                        /** @description Enrolled students whose empty email or username the file fills. */
                        contactUpdates: {
                            /** Format: uuid */
                            id: string;
                            email: string | null;
                            username: string | null;
                        }[];
                        /** @description Enrolled students that are not in the file; empty when a row is rejected. */
                        missingStudents: {
                            /** Format: uuid */
                            id: string;
                            externalId: string;
                            name: string;
                            /** @enum {string} */
                            status: "enrolled" | "removed";
                            /** Format: uuid */
                            accountId: string | null;
                        }[];
                    };
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    commitRoster: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                classId: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    rows: {
                        lineNumber: number;
                        externalId?: string | null;
                        name?: string | null;
                        email?: string | null;
                        username?: string | null;
                    }[];
                    removeMissing?: boolean;
                    /** @description True when externalId is the ID column of a Canvas gradebook. */
                    hasCanvasIds?: boolean;
                };
            };
        };
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        validRows: {
                            lineNumber: number;
                            externalId: string | null;
                            name: string | null;
                            email: string | null;
                            username: string | null;
                        }[];
                        duplicateRows: {
                            lineNumber: number;
                            externalId: string | null;
                            name: string | null;
                            email: string | null;
                            username: string | null;
                            /** @enum {string} */
                            reason: "id_in_file" | "id_in_class" | "email_in_class";
                        }[];
                        rejectedRows: {
                            lineNumber: number;
                            externalId: string | null;
                            name: string | null;
                            email: string | null;
                            username: string | null;
                            /** @enum {string} */
                            reason: "missing_id" | "missing_name" | "invalid_characters" | "scientific_notation_id" | "id_too_long" | "name_too_long" | "username_too_long" | "invalid_email";
                        }[];
                        /** @description Enrolled students whose empty email or username the file fills. */
                        contactUpdates: {
                            /** Format: uuid */
                            id: string;
                            email: string | null;
                            username: string | null;
                        }[];
                        /** @description Enrolled students that are not in the file; empty when a row is rejected. */
                        missingStudents: {
                            /** Format: uuid */
                            id: string;
                            externalId: string;
                            name: string;
                            /** @enum {string} */
                            status: "enrolled" | "removed";
                            /** Format: uuid */
                            accountId: string | null;
                        }[];
                    };
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    openRunQuestion: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                runId: string;
                questionIndex: number;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** Format: uuid */
                        id: string;
                        questionIndex: number;
                        roundNumber: number;
                        /** @enum {string} */
                        type: "single" | "multiple" | "true_false" | "short_text" | "rating";
                        prompt: string;
                        choices: string[];
                        voided: boolean;
                        /** Format: date-time */
                        openedAt: string | null;
                        /** Format: date-time */
                        closesAt: string | null;
                        /** Format: date-time */
                        closedAt: string | null;
                        /** Format: date-time */
                        revealedAt: string | null;
                        correct: number[] | null;
                        acceptedAnswers: string[] | null;
                    };
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    closeRunQuestion: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                runId: string;
                questionIndex: number;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** Format: uuid */
                        id: string;
                        questionIndex: number;
                        roundNumber: number;
                        /** @enum {string} */
                        type: "single" | "multiple" | "true_false" | "short_text" | "rating";
                        prompt: string;
                        choices: string[];
                        voided: boolean;
                        /** Format: date-time */
                        openedAt: string | null;
                        /** Format: date-time */
                        closesAt: string | null;
                        /** Format: date-time */
                        closedAt: string | null;
                        /** Format: date-time */
                        revealedAt: string | null;
                        correct: number[] | null;
                        acceptedAnswers: string[] | null;
                    };
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    revealRunQuestion: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                runId: string;
                questionIndex: number;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** Format: uuid */
                        id: string;
                        questionIndex: number;
                        roundNumber: number;
                        /** @enum {string} */
                        type: "single" | "multiple" | "true_false" | "short_text" | "rating";
                        prompt: string;
                        choices: string[];
                        voided: boolean;
                        /** Format: date-time */
                        openedAt: string | null;
                        /** Format: date-time */
                        closesAt: string | null;
                        /** Format: date-time */
                        closedAt: string | null;
                        /** Format: date-time */
                        revealedAt: string | null;
                        correct: number[] | null;
                        acceptedAnswers: string[] | null;
                    };
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    createRun: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                activityId: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    /** Format: uuid */
                    id?: string;
                    /** Format: uuid */
                    sessionId?: string | null;
                    /** Format: date-time */
                    closesAt?: string | null;
                    anonymous?: boolean;
                } | null;
            };
        };
        responses: {
            /** @description Default Response */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** Format: uuid */
                        id: string;
                        /** Format: uuid */
                        classId: string;
                        className: string;
                        /** Format: uuid */
                        activityId: string | null;
                        /** Format: uuid */
                        sessionId: string | null;
                        /** @enum {string} */
                        kind: "quiz" | "poll";
                        /** @enum {string} */
                        pacing: "live" | "self_paced";
                        title: string;
                        questionCount: number;
                        secondsPerQuestion: number;
                        checkedInOnly: boolean;
                        anonymous: boolean;
                        /** Format: date-time */
                        startedAt: string;
                        /** Format: date-time */
                        closesAt: string | null;
                        /** Format: date-time */
                        endedAt: string | null;
                        stateVersion: number;
                        /** @enum {string} */
                        role: "owner" | "assistant";
                        isReadOnly: boolean;
                        /** @description Every round of every question, in order. */
                        questions: {
                            /** Format: uuid */
                            id: string;
                            questionIndex: number;
                            roundNumber: number;
                            /** @enum {string} */
                            type: "single" | "multiple" | "true_false" | "short_text" | "rating";
                            prompt: string;
                            choices: string[];
                            voided: boolean;
                            /** Format: date-time */
                            openedAt: string | null;
                            /** Format: date-time */
                            closesAt: string | null;
                            /** Format: date-time */
                            closedAt: string | null;
                            /** Format: date-time */
                            revealedAt: string | null;
                            correct: number[] | null;
                            acceptedAnswers: string[] | null;
                            distribution: {
                                answeredCount: number;
                                correctCount: number;
                                /** @description True in an anonymous poll until the question closes with at least 5 answers. */
                                isWithheld: boolean;
                                /** @description One count per choice, or per rating from 1 to 5. */
                                counts: number[];
                                textAnswers: {
                                    text: string;
                                    normalizedAnswer: string;
                                    count: number;
                                    isCorrect: boolean | null;
                                }[];
                                mean: number | null;
                            };
                            eligibleCount: number;
                        }[];
                        /** Format: date-time */
                        serverTime: string;
                        currentQuestionIndex: number | null;
                        extraTime: {
                            studentCount: number;
                            /** Format: date-time */
                            deadline: string;
                        }[];
                        progress: {
                            startedCount: number;
                            finishedCount: number;
                        } | null;
                    };
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    createQuickPoll: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                classId: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    /** @enum {string} */
                    type: "single" | "true_false" | "rating";
                    /** Format: uuid */
                    id?: string;
                    anonymous?: boolean;
                };
            };
        };
        responses: {
            /** @description Default Response */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** Format: uuid */
                        id: string;
                        /** Format: uuid */
                        classId: string;
                        className: string;
                        /** Format: uuid */
                        activityId: string | null;
                        /** Format: uuid */
                        sessionId: string | null;
                        /** @enum {string} */
                        kind: "quiz" | "poll";
                        /** @enum {string} */
                        pacing: "live" | "self_paced";
                        title: string;
                        questionCount: number;
                        secondsPerQuestion: number;
                        checkedInOnly: boolean;
                        anonymous: boolean;
                        /** Format: date-time */
                        startedAt: string;
                        /** Format: date-time */
                        closesAt: string | null;
                        /** Format: date-time */
                        endedAt: string | null;
                        stateVersion: number;
                        /** @enum {string} */
                        role: "owner" | "assistant";
                        isReadOnly: boolean;
                        /** @description Every round of every question, in order. */
                        questions: {
                            /** Format: uuid */
                            id: string;
                            questionIndex: number;
                            roundNumber: number;
                            /** @enum {string} */
                            type: "single" | "multiple" | "true_false" | "short_text" | "rating";
                            prompt: string;
                            choices: string[];
                            voided: boolean;
                            /** Format: date-time */
                            openedAt: string | null;
                            /** Format: date-time */
                            closesAt: string | null;
                            /** Format: date-time */
                            closedAt: string | null;
                            /** Format: date-time */
                            revealedAt: string | null;
                            correct: number[] | null;
                            acceptedAnswers: string[] | null;
                            distribution: {
                                answeredCount: number;
                                correctCount: number;
                                /** @description True in an anonymous poll until the question closes with at least 5 answers. */
                                isWithheld: boolean;
                                /** @description One count per choice, or per rating from 1 to 5. */
                                counts: number[];
                                textAnswers: {
                                    text: string;
                                    normalizedAnswer: string;
                                    count: number;
                                    isCorrect: boolean | null;
                                }[];
                                mean: number | null;
                            };
                            eligibleCount: number;
                        }[];
                        /** Format: date-time */
                        serverTime: string;
                        currentQuestionIndex: number | null;
                        extraTime: {
                            studentCount: number;
                            /** Format: date-time */
                            deadline: string;
                        }[];
                        progress: {
                            startedCount: number;
                            finishedCount: number;
                        } | null;
                    };
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    listRuns: {
        parameters: {
            query?: {
                sessionId?: string;
                activityId?: string;
                state?: "open" | "ended";
                cursor?: string;
                limit?: number;
            };
            header?: never;
            path: {
                classId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: {
                            /** Format: uuid */
                            id: string;
                            /** Format: uuid */
                            classId: string;
                            className: string;
                            /** Format: uuid */
                            activityId: string | null;
                            /** Format: uuid */
                            sessionId: string | null;
                            /** @enum {string} */
                            kind: "quiz" | "poll";
                            /** @enum {string} */
                            pacing: "live" | "self_paced";
                            title: string;
                            questionCount: number;
                            secondsPerQuestion: number;
                            checkedInOnly: boolean;
                            anonymous: boolean;
                            /** Format: date-time */
                            startedAt: string;
                            /** Format: date-time */
                            closesAt: string | null;
                            /** Format: date-time */
                            endedAt: string | null;
                            stateVersion: number;
                            respondentCount: number | null;
                            averageScore: number | null;
                        }[];
                        nextCursor?: string;
                    };
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    getRun: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                runId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** Format: uuid */
                        id: string;
                        /** Format: uuid */
                        classId: string;
                        className: string;
                        /** Format: uuid */
                        activityId: string | null;
                        /** Format: uuid */
                        sessionId: string | null;
                        /** @enum {string} */
                        kind: "quiz" | "poll";
                        /** @enum {string} */
                        pacing: "live" | "self_paced";
                        title: string;
                        questionCount: number;
                        secondsPerQuestion: number;
                        checkedInOnly: boolean;
                        anonymous: boolean;
                        /** Format: date-time */
                        startedAt: string;
                        /** Format: date-time */
                        closesAt: string | null;
                        /** Format: date-time */
                        endedAt: string | null;
                        stateVersion: number;
                        /** @enum {string} */
                        role: "owner" | "assistant";
                        isReadOnly: boolean;
                        /** @description Every round of every question, in order. */
                        questions: {
                            /** Format: uuid */
                            id: string;
                            questionIndex: number;
                            roundNumber: number;
                            /** @enum {string} */
                            type: "single" | "multiple" | "true_false" | "short_text" | "rating";
                            prompt: string;
                            choices: string[];
                            voided: boolean;
                            /** Format: date-time */
                            openedAt: string | null;
                            /** Format: date-time */
                            closesAt: string | null;
                            /** Format: date-time */
                            closedAt: string | null;
                            /** Format: date-time */
                            revealedAt: string | null;
                            correct: number[] | null;
                            acceptedAnswers: string[] | null;
                            distribution: {
                                answeredCount: number;
                                correctCount: number;
                                /** @description True in an anonymous poll until the question closes with at least 5 answers. */
                                isWithheld: boolean;
                                /** @description One count per choice, or per rating from 1 to 5. */
                                counts: number[];
                                textAnswers: {
                                    text: string;
                                    normalizedAnswer: string;
                                    count: number;
                                    isCorrect: boolean | null;
                                }[];
                                mean: number | null;
                            };
                            eligibleCount: number;
                        }[];
                        /** Format: date-time */
                        serverTime: string;
                        currentQuestionIndex: number | null;
                        extraTime: {
                            studentCount: number;
                            /** Format: date-time */
                            deadline: string;
                        }[];
                        progress: {
                            startedCount: number;
                            finishedCount: number;
                        } | null;
                    };
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    deleteRun: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                runId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description No content */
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
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    updateRun: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                runId: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    /** Format: date-time */
                    closesAt: string;
                };
            };
        };
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** Format: uuid */
                        id: string;
                        /** Format: uuid */
                        classId: string;
                        className: string;
                        /** Format: uuid */
                        activityId: string | null;
                        /** Format: uuid */
                        sessionId: string | null;
                        /** @enum {string} */
                        kind: "quiz" | "poll";
                        /** @enum {string} */
                        pacing: "live" | "self_paced";
                        title: string;
                        questionCount: number;
                        secondsPerQuestion: number;
                        checkedInOnly: boolean;
                        anonymous: boolean;
                        /** Format: date-time */
                        startedAt: string;
                        /** Format: date-time */
                        closesAt: string | null;
                        /** Format: date-time */
                        endedAt: string | null;
                        stateVersion: number;
                        /** @enum {string} */
                        role: "owner" | "assistant";
                        isReadOnly: boolean;
                        /** @description Every round of every question, in order. */
                        questions: {
                            /** Format: uuid */
                            id: string;
                            questionIndex: number;
                            roundNumber: number;
                            /** @enum {string} */
                            type: "single" | "multiple" | "true_false" | "short_text" | "rating";
                            prompt: string;
                            choices: string[];
                            voided: boolean;
                            /** Format: date-time */
                            openedAt: string | null;
                            /** Format: date-time */
                            closesAt: string | null;
                            /** Format: date-time */
                            closedAt: string | null;
                            /** Format: date-time */
                            revealedAt: string | null;
                            correct: number[] | null;
                            acceptedAnswers: string[] | null;
                            distribution: {
                                answeredCount: number;
                                correctCount: number;
                                /** @description True in an anonymous poll until the question closes with at least 5 answers. */
                                isWithheld: boolean;
                                /** @description One count per choice, or per rating from 1 to 5. */
                                counts: number[];
                                textAnswers: {
                                    text: string;
                                    normalizedAnswer: string;
                                    count: number;
                                    isCorrect: boolean | null;
                                }[];
                                mean: number | null;
                            };
                            eligibleCount: number;
                        }[];
                        /** Format: date-time */
                        serverTime: string;
                        currentQuestionIndex: number | null;
                        extraTime: {
                            studentCount: number;
                            /** Format: date-time */
                            deadline: string;
                        }[];
                        progress: {
                            startedCount: number;
                            finishedCount: number;
                        } | null;
                    };
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    endRun: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                runId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** Format: uuid */
                        id: string;
                        /** Format: uuid */
                        classId: string;
                        className: string;
                        /** Format: uuid */
                        activityId: string | null;
                        /** Format: uuid */
                        sessionId: string | null;
                        /** @enum {string} */
                        kind: "quiz" | "poll";
                        /** @enum {string} */
                        pacing: "live" | "self_paced";
                        title: string;
                        questionCount: number;
                        secondsPerQuestion: number;
                        checkedInOnly: boolean;
                        anonymous: boolean;
                        /** Format: date-time */
                        startedAt: string;
                        /** Format: date-time */
                        closesAt: string | null;
                        /** Format: date-time */
                        endedAt: string | null;
                        stateVersion: number;
                        /** @enum {string} */
                        role: "owner" | "assistant";
                        isReadOnly: boolean;
                        /** @description Every round of every question, in order. */
                        questions: {
                            /** Format: uuid */
                            id: string;
                            questionIndex: number;
                            roundNumber: number;
                            /** @enum {string} */
                            type: "single" | "multiple" | "true_false" | "short_text" | "rating";
                            prompt: string;
                            choices: string[];
                            voided: boolean;
                            /** Format: date-time */
                            openedAt: string | null;
                            /** Format: date-time */
                            closesAt: string | null;
                            /** Format: date-time */
                            closedAt: string | null;
                            /** Format: date-time */
                            revealedAt: string | null;
                            correct: number[] | null;
                            acceptedAnswers: string[] | null;
                            distribution: {
                                answeredCount: number;
                                correctCount: number;
                                /** @description True in an anonymous poll until the question closes with at least 5 answers. */
                                isWithheld: boolean;
                                /** @description One count per choice, or per rating from 1 to 5. */
                                counts: number[];
                                textAnswers: {
                                    text: string;
                                    normalizedAnswer: string;
                                    count: number;
                                    isCorrect: boolean | null;
                                }[];
                                mean: number | null;
                            };
                            eligibleCount: number;
                        }[];
                        /** Format: date-time */
                        serverTime: string;
                        currentQuestionIndex: number | null;
                        extraTime: {
                            studentCount: number;
                            /** Format: date-time */
                            deadline: string;
                        }[];
                        progress: {
                            startedCount: number;
                            finishedCount: number;
                        } | null;
                    };
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    revealRun: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                runId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** Format: uuid */
                        id: string;
                        /** Format: uuid */
                        classId: string;
                        className: string;
                        /** Format: uuid */
                        activityId: string | null;
                        /** Format: uuid */
                        sessionId: string | null;
                        /** @enum {string} */
                        kind: "quiz" | "poll";
                        /** @enum {string} */
                        pacing: "live" | "self_paced";
                        title: string;
                        questionCount: number;
                        secondsPerQuestion: number;
                        checkedInOnly: boolean;
                        anonymous: boolean;
                        /** Format: date-time */
                        startedAt: string;
                        /** Format: date-time */
                        closesAt: string | null;
                        /** Format: date-time */
                        endedAt: string | null;
                        stateVersion: number;
                        /** @enum {string} */
                        role: "owner" | "assistant";
                        isReadOnly: boolean;
                        /** @description Every round of every question, in order. */
                        questions: {
                            /** Format: uuid */
                            id: string;
                            questionIndex: number;
                            roundNumber: number;
                            /** @enum {string} */
                            type: "single" | "multiple" | "true_false" | "short_text" | "rating";
                            prompt: string;
                            choices: string[];
                            voided: boolean;
                            /** Format: date-time */
                            openedAt: string | null;
                            /** Format: date-time */
                            closesAt: string | null;
                            /** Format: date-time */
                            closedAt: string | null;
                            /** Format: date-time */
                            revealedAt: string | null;
                            correct: number[] | null;
                            acceptedAnswers: string[] | null;
                            distribution: {
                                answeredCount: number;
                                correctCount: number;
                                /** @description True in an anonymous poll until the question closes with at least 5 answers. */
                                isWithheld: boolean;
                                /** @description One count per choice, or per rating from 1 to 5. */
                                counts: number[];
                                textAnswers: {
                                    text: string;
                                    normalizedAnswer: string;
                                    count: number;
                                    isCorrect: boolean | null;
                                }[];
                                mean: number | null;
                            };
                            eligibleCount: number;
                        }[];
                        /** Format: date-time */
                        serverTime: string;
                        currentQuestionIndex: number | null;
                        extraTime: {
                            studentCount: number;
                            /** Format: date-time */
                            deadline: string;
                        }[];
                        progress: {
                            startedCount: number;
                            finishedCount: number;
                        } | null;
                    };
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    listSessions: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                classId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: {
                            /** Format: uuid */
                            id: string;
                            /** Format: uuid */
                            classId: string;
                            /** Format: uuid */
                            activityId: string | null;
                            /** @enum {string} */
                            mode: "in_class" | "online" | "hybrid";
                            /** @enum {string} */
                            state: "live" | "ended";
                            lateAfterMin: number;
                            /** Format: date-time */
                            startedAt: string;
                            /** Format: date-time */
                            lateAt: string;
                            /** Format: date-time */
                            endedAt: string | null;
                            attendedCount: number;
                            recordCount: number;
                            attendanceRate: number | null;
                        }[];
                    };
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    startSession: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                classId: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    /** @enum {string} */
                    mode: "in_class" | "online" | "hybrid";
                    /** Format: uuid */
                    id?: string;
                    lateAfterMin?: number;
                    /** Format: uuid */
                    activityId?: string | null;
                };
            };
        };
        responses: {
            /** @description Default Response */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** Format: uuid */
                        id: string;
                        /** Format: uuid */
                        classId: string;
                        /** Format: uuid */
                        activityId: string | null;
                        /** @enum {string} */
                        mode: "in_class" | "online" | "hybrid";
                        /** @enum {string} */
                        state: "live" | "ended";
                        lateAfterMin: number;
                        /** Format: date-time */
                        startedAt: string;
                        /** Format: date-time */
                        lateAt: string;
                        /** Format: date-time */
                        endedAt: string | null;
                        className: string;
                        timeZone: string;
                        canEdit: boolean;
                        canReopen: boolean;
                        canDelete: boolean;
                    };
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    recordPastSession: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                classId: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    /** Format: date-time */
                    startedAt: string;
                    /** @enum {string} */
                    initialStatus: "present" | "absent";
                    /** Format: uuid */
                    id?: string;
                };
            };
        };
        responses: {
            /** @description Default Response */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** Format: uuid */
                        id: string;
                        /** Format: uuid */
                        classId: string;
                        /** Format: uuid */
                        activityId: string | null;
                        /** @enum {string} */
                        mode: "in_class" | "online" | "hybrid";
                        /** @enum {string} */
                        state: "live" | "ended";
                        lateAfterMin: number;
                        /** Format: date-time */
                        startedAt: string;
                        /** Format: date-time */
                        lateAt: string;
                        /** Format: date-time */
                        endedAt: string | null;
                        className: string;
                        timeZone: string;
                        canEdit: boolean;
                        canReopen: boolean;
                        canDelete: boolean;
                    };
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    getSession: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                sessionId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** Format: uuid */
                        id: string;
                        /** Format: uuid */
                        classId: string;
                        /** Format: uuid */
                        activityId: string | null;
                        /** @enum {string} */
                        mode: "in_class" | "online" | "hybrid";
                        /** @enum {string} */
                        state: "live" | "ended";
                        lateAfterMin: number;
                        /** Format: date-time */
                        startedAt: string;
                        /** Format: date-time */
                        lateAt: string;
                        /** Format: date-time */
                        endedAt: string | null;
                        className: string;
                        timeZone: string;
                        canEdit: boolean;
                        canReopen: boolean;
                        canDelete: boolean;
                    };
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    deleteSession: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                sessionId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description No content */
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
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    updateSession: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                sessionId: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    /** @enum {string} */
                    mode?: "in_class" | "online" | "hybrid";
                    lateAfterMin?: number;
                };
            };
        };
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** Format: uuid */
                        id: string;
                        /** Format: uuid */
                        classId: string;
                        /** Format: uuid */
                        activityId: string | null;
                        /** @enum {string} */
                        mode: "in_class" | "online" | "hybrid";
                        /** @enum {string} */
                        state: "live" | "ended";
                        lateAfterMin: number;
                        /** Format: date-time */
                        startedAt: string;
                        /** Format: date-time */
                        lateAt: string;
                        /** Format: date-time */
                        endedAt: string | null;
                        className: string;
                        timeZone: string;
                        canEdit: boolean;
                        canReopen: boolean;
                        canDelete: boolean;
                    };
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    endSession: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                sessionId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** Format: uuid */
                        id: string;
                        /** Format: uuid */
                        classId: string;
                        /** Format: uuid */
                        activityId: string | null;
                        /** @enum {string} */
                        mode: "in_class" | "online" | "hybrid";
                        /** @enum {string} */
                        state: "live" | "ended";
                        lateAfterMin: number;
                        /** Format: date-time */
                        startedAt: string;
                        /** Format: date-time */
                        lateAt: string;
                        /** Format: date-time */
                        endedAt: string | null;
                        className: string;
                        timeZone: string;
                        canEdit: boolean;
                        canReopen: boolean;
                        canDelete: boolean;
                    };
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    reopenSession: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                sessionId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** Format: uuid */
                        id: string;
                        /** Format: uuid */
                        classId: string;
                        /** Format: uuid */
                        activityId: string | null;
                        /** @enum {string} */
                        mode: "in_class" | "online" | "hybrid";
                        /** @enum {string} */
                        state: "live" | "ended";
                        lateAfterMin: number;
                        /** Format: date-time */
                        startedAt: string;
                        /** Format: date-time */
                        lateAt: string;
                        /** Format: date-time */
                        endedAt: string | null;
                        className: string;
                        timeZone: string;
                        canEdit: boolean;
                        canReopen: boolean;
                        canDelete: boolean;
                    };
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    getSessionLiveState: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                sessionId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** Format: date-time */
                        serverTime: string;
                        /** @enum {string} */
                        state: "live" | "ended";
                        checkedInCount: number;
                        studentCount: number;
                        pendingCount: number;
                        recentCheckIns: {
                            /** Format: uuid */
                            studentId: string;
                            name: string;
                            /** @enum {string} */
                            status: "present" | "late";
                            /** @enum {string} */
                            method: "qr" | "code";
                            /** Format: date-time */
                            checkedInAt: string;
                        }[];
                    };
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    getCheckInCodes: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                sessionId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** Format: date-time */
                        serverTime: string;
                        windows: {
                            /** Format: date-time */
                            startsAt: string;
                            /** Format: date-time */
                            endsAt: string;
                            qrPayload: string;
                            fallbackCode: string | null;
                        }[];
                    };
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    listAssistants: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                classId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: {
                            /** Format: uuid */
                            id: string;
                            displayName: string;
                            email: string;
                            /** Format: date-time */
                            createdAt: string;
                        }[];
                        invites: {
                            /** Format: uuid */
                            id: string;
                            code: string;
                            /** Format: date-time */
                            expiresAt: string;
                        }[];
                    };
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    removeAssistant: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                classId: string;
                assistantId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description No content */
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
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    leaveClass: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                classId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description No content */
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
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    createAssistantInvite: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                classId: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    /** Format: uuid */
                    id?: string;
                } | null;
            };
        };
        responses: {
            /** @description Default Response */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** Format: uuid */
                        id: string;
                        code: string;
                        /** Format: date-time */
                        expiresAt: string;
                    };
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    revokeAssistantInvite: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                classId: string;
                inviteId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description No content */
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
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    redeemAssistantInvite: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    /** Format: non-blank-text */
                    code: string;
                };
            };
        };
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** Format: uuid */
                        id: string;
                        /** Format: uuid */
                        ownerId: string;
                        ownerName: string;
                        name: string;
                        term: string | null;
                        joinCode: string;
                        /** @enum {string} */
                        defaultMode: "in_class" | "online" | "hybrid";
                        timeZone: string;
                        /** @enum {string} */
                        externalIdType: "institution" | "email" | "canvas";
                        archived: boolean;
                        /** Format: date-time */
                        createdAt: string;
                        /** @enum {string} */
                        role: "owner" | "assistant";
                        hasCloudBackup: boolean;
                        studentCount: number;
                        pendingCount: number;
                        sessionCount: number;
                        /** Format: date-time */
                        lastSessionAt: string | null;
                        attendanceRate: number | null;
                        liveSession: {
                            /** Format: uuid */
                            id: string;
                            /** Format: date-time */
                            startedAt: string;
                            checkedInCount: number;
                        } | null;
                    };
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    listStudents: {
        parameters: {
            query?: {
                status?: "enrolled" | "removed";
            };
            header?: never;
            path: {
                classId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: {
                            /** Format: uuid */
                            id: string;
                            externalId: string;
                            name: string;
                            /** @enum {string} */
                            status: "enrolled" | "removed";
                            /** Format: uuid */
                            accountId: string | null;
                            /** Format: uuid */
                            classId: string;
                            email: string | null;
                            username: string | null;
                            /** @enum {number} */
                            timeMultiplier: 1 | 1.5 | 2;
                            attendanceRate: number | null;
                        }[];
                    };
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    addStudent: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                classId: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    /** Format: non-blank-text */
                    externalId: string;
                    /** Format: non-blank-text */
                    name: string;
                    /** Format: uuid */
                    id?: string;
                    /** Format: email */
                    email?: string | null;
                    /** Format: text */
                    username?: string | null;
                    /** @enum {number} */
                    timeMultiplier?: 1 | 1.5 | 2;
                };
            };
        };
        responses: {
            /** @description Default Response */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** Format: uuid */
                        id: string;
                        externalId: string;
                        name: string;
                        /** @enum {string} */
                        status: "enrolled" | "removed";
                        /** Format: uuid */
                        accountId: string | null;
                        /** Format: uuid */
                        classId: string;
                        email: string | null;
                        username: string | null;
                        /** @enum {number} */
                        timeMultiplier: 1 | 1.5 | 2;
                        attendanceRate: number | null;
                        accountName: string | null;
                        accountEmail: string | null;
                        /** Format: date-time */
                        linkedAt: string | null;
                    };
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    getStudent: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                classId: string;
                studentId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** Format: uuid */
                        id: string;
                        externalId: string;
                        name: string;
                        /** @enum {string} */
                        status: "enrolled" | "removed";
                        /** Format: uuid */
                        accountId: string | null;
                        /** Format: uuid */
                        classId: string;
                        email: string | null;
                        username: string | null;
                        /** @enum {number} */
                        timeMultiplier: 1 | 1.5 | 2;
                        attendanceRate: number | null;
                        accountName: string | null;
                        accountEmail: string | null;
                        /** Format: date-time */
                        linkedAt: string | null;
                    };
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    removeStudent: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                classId: string;
                studentId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description No content */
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
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    updateStudent: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                classId: string;
                studentId: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    /** Format: non-blank-text */
                    externalId?: string;
                    /** Format: non-blank-text */
                    name?: string;
                    /** Format: email */
                    email?: string | null;
                    /** Format: text */
                    username?: string | null;
                    /** @enum {number} */
                    timeMultiplier?: 1 | 1.5 | 2;
                };
            };
        };
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** Format: uuid */
                        id: string;
                        externalId: string;
                        name: string;
                        /** @enum {string} */
                        status: "enrolled" | "removed";
                        /** Format: uuid */
                        accountId: string | null;
                        /** Format: uuid */
                        classId: string;
                        email: string | null;
                        username: string | null;
                        /** @enum {number} */
                        timeMultiplier: 1 | 1.5 | 2;
                        attendanceRate: number | null;
                        accountName: string | null;
                        accountEmail: string | null;
                        /** Format: date-time */
                        linkedAt: string | null;
                    };
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    restoreStudent: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                classId: string;
                studentId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** Format: uuid */
                        id: string;
                        externalId: string;
                        name: string;
                        /** @enum {string} */
                        status: "enrolled" | "removed";
                        /** Format: uuid */
                        accountId: string | null;
                        /** Format: uuid */
                        classId: string;
                        email: string | null;
                        username: string | null;
                        /** @enum {number} */
                        timeMultiplier: 1 | 1.5 | 2;
                        attendanceRate: number | null;
                        accountName: string | null;
                        accountEmail: string | null;
                        /** Format: date-time */
                        linkedAt: string | null;
                    };
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    unlinkStudentAccount: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                classId: string;
                studentId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description No content */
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
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    moveStudentAccount: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                classId: string;
                studentId: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    /** Format: uuid */
                    targetStudentId: string;
                };
            };
        };
        responses: {
            /** @description Default Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** Format: uuid */
                        id: string;
                        externalId: string;
                        name: string;
                        /** @enum {string} */
                        status: "enrolled" | "removed";
                        /** Format: uuid */
                        accountId: string | null;
                        /** Format: uuid */
                        classId: string;
                        email: string | null;
                        username: string | null;
                        /** @enum {number} */
                        timeMultiplier: 1 | 1.5 | 2;
                        attendanceRate: number | null;
                        accountName: string | null;
                        accountEmail: string | null;
                        /** Format: date-time */
                        linkedAt: string | null;
                    };
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
}
