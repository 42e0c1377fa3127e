"""A valid request to every operation, under the least privileged caller that may send it.

"$name" stands for the id of that sample record, and "$new" for a new id. A path parameter takes
the record of its own name unless `path` says otherwise.
"""

from tests.photos.helpers import build_image

WEEK = {"startDate": "2027-01-11", "endDate": "2027-01-17"}
ROSTER_WEEK = WEEK | {"departmentId": "$department_id"}
HISTORY_WEEK = WEEK | {"templateId": "$template_id"}
WEEK_START = {"weekStart": "2027-01-11"}
WRITE = {"id": "$new", "deviceAt": "2027-01-12T09:00:00Z"}
DECISION = {"isApproved": True}
LOGIN = {"email": "new@example.com", "password": "a long password"}
INVITE = {"role": "staff", "departmentIds": ["$department_id"]}
ASSIGNMENT = {"memberId": "$member_id", "departmentId": "$department_id"}
SHIFT = ASSIGNMENT | {"start": "2027-01-16T09:00:00Z", "end": "2027-01-16T17:00:00Z"}
SOP = {
    "title": "Cooling",
    "departmentId": "$department_id",
    "steps": [{"text": "Chill.", "photoId": "$photo_id"}],
}
TEMPLATE = {
    "name": "Opening",
    "departmentId": "$department_id",
    "sopId": "$sop_id",
    "schedule": {"kind": "daily"},
    "dueTime": "10:00",
    "items": [{"label": "Lights on", "kind": "tick"}],
}
CATALOGUE = "Name,Unit\nRice,kg"
CORRECTION = {"type": "in", "punchId": "$punch_id", "effectiveAt": "2027-01-11T10:00:00Z"}
WASTE = {"itemId": "$item_id", "kind": "waste", "qty": 1, "reason": "spoiled"}
COUNT_LINE = {"itemId": "$item_id", "counted": 1, "deviceAt": WRITE["deviceAt"]}

PUBLIC_REQUESTS = {
    "get_health": {},
    "sign_up": {"json": LOGIN | {"displayName": "New"}},
    "log_in": {"json": LOGIN},
    "request_magic_link": {"json": {"email": LOGIN["email"]}},
    "redeem_magic_link": {"json": {"token": "unknown"}},
}

ACCOUNT_REQUESTS = {
    "log_out": {},
    "get_current_user": {},
    "update_profile": {"json": {"displayName": "New"}},
    "update_password": {"json": {"newPassword": "a long password"}},
    "delete_account": {},
    "export_my_data": {},
    "list_memberships": {},
    "create_venue": {"json": {"name": "New", "type": "bar", "timezone": "UTC", "currency": "EUR"}},
    "list_time_zones": {},
    "list_currencies": {},
    "redeem_invite": {"json": {"code": "ABCDEFGH"}},
    "list_notification_preferences": {},
    "update_notification_preference": {"path": {"kind": "post"}, "json": {"isPushEnabled": False}},
    "register_push_token": {"json": {"token": "ExponentPushToken[sample]"}},
}

KIOSK_REQUESTS = {"get_kiosk_status": {}, "exit_kiosk": {"json": LOGIN}}

PIN_REQUESTS = {
    "verify_kiosk_pin": {},
    "override_early_clock_in": {"json": {"punchId": "$early_punch_id"}},
}

STAFF_REQUESTS = {
    "get_dashboard": {},
    "list_departments": {},
    "list_members": {},
    "get_member": {},
    "update_own_pin": {"json": {"pin": "4321"}},
    "create_punch": {"json": WRITE | {"type": "break_start"}},
    "correct_punches": {
        "json": {"memberId": "$member_id", "reason": "Came late", "changes": [CORRECTION]}
    },
    "get_clock_status": {},
    "get_member_timesheet": {"params": WEEK_START},
    "list_pending_requests": {},
    "list_closed_requests": {},
    "list_shifts": {"params": ROSTER_WEEK},
    "get_shift": {},
    "list_shift_cover": {},
    "offer_shift": {"json": {"swapShiftId": "$swap_shift_id"}},
    "end_shift_offer": {"path": {"shift_id": "$offered_shift_id"}},
    "claim_shift": {"path": {"shift_id": "$claimed_shift_id"}},
    "withdraw_shift_claim": {"path": {"shift_id": "$claimed_shift_id"}},
    "list_time_off": {"params": WEEK},
    "list_upcoming_time_off": {},
    "create_time_off": {
        "json": {"startDate": "2027-03-01", "endDate": "2027-03-01", "memberId": "$member_id"}
    },
    "cancel_time_off": {},
    "list_unavailability": {},
    "replace_unavailability": {"json": {"periods": []}},
    "list_checklist_templates": {},
    "list_checklist_runs": {},
    "start_checklist_run": {"json": WRITE | {"templateId": "$on_demand_template_id"}},
    "open_checklist_run": {},
    "create_checklist_answer": {
        "json": WRITE | {"itemId": "$photo_item_id", "photoId": "$photo_id"}
    },
    "submit_checklist_run": {"json": WRITE},
    "list_sops": {},
    "get_sop": {},
    "list_sop_versions": {},
    "get_sop_version": {"path": {"version": 1}},
    "acknowledge_sop_version": {"path": {"version": 1}},
    "upload_photo": {"files": {"file": ("photo.jpg", build_image())}},
    "get_photo": {},
    "list_items": {},
    "get_item": {},
    "list_item_movements": {},
    "create_movement": {"json": WRITE | WASTE | {"photoId": "$photo_id", "answerId": "$answer_id"}},
    "reverse_movement": {"json": WRITE},
    "list_recent_waste_items": {},
    "list_posts": {},
    "list_featured_posts": {},
    "list_handover_notes": {},
    "create_post": {
        "json": {
            "kind": "fault",
            "title": "Leak",
            "departmentId": "$department_id",
            "photoId": "$photo_id",
        }
    },
    "get_post": {},
    "update_post": {"json": {"isFixed": True}},
    "delete_post": {},
    "mark_post_read": {},
    "list_post_comments": {},
    "create_post_comment": {"json": {"body": "Noted"}},
    "delete_post_comment": {},
    "list_notifications": {},
    "count_unread_notifications": {},
    "mark_notification_read": {},
    "mark_all_notifications_read": {},
}

SUPERVISOR_REQUESTS = {
    "decide_punch_request": {
        "path": {"request_id": "$punch_correction_request_id"},
        "json": DECISION,
    },
    "list_timesheets": {"params": WEEK_START},
    "export_timesheets": {"params": WEEK},
    "create_shift": {"json": SHIFT},
    "create_shifts": {"json": {"shifts": [SHIFT]}},
    "update_shift": {"json": ASSIGNMENT},
    "cancel_shift": {},
    "publish_shifts": {"json": ROSTER_WEEK},
    "delete_draft_shifts": {"params": ROSTER_WEEK},
    "copy_week": {
        "json": {
            "sourceWeekStart": "2027-01-11",
            "targetWeekStart": "2027-01-18",
            "departmentId": "$department_id",
        }
    },
    "list_shift_presets": {},
    "list_roster_warnings": {"params": ROSTER_WEEK},
    "decide_roster_request": {"path": {"request_id": "$shift_claim_request_id"}, "json": DECISION},
    "receive_delivery": {"json": {"lines": [{"id": "$new", "itemId": "$item_id", "qty": 1}]}},
    "create_stock_count": {"json": {"id": "$new", "area": "Walk-in", "lines": [COUNT_LINE]}},
    "list_stock_counts": {},
    "get_stock_count": {},
    "get_waste_report": {"params": WEEK},
    "list_waste_entries": {"params": WEEK | {"itemId": "$item_id"}},
    "export_waste_entries": {"params": WEEK},
    "list_post_readers": {"path": {"post_id": "$announcement_id"}},
}

MANAGER_REQUESTS = {
    "update_venue": {"json": {"name": "New"}},
    "create_department": {"json": {"name": "Bar", "color": "#0369a1"}},
    "update_department": {"json": {"name": "Pastry"}},
    "create_member": {"json": {"displayName": "New", "departmentIds": ["$department_id"]}},
    "update_member": {"json": {"departmentIds": ["$department_id"]}},
    "remove_member": {},
    "list_member_rates": {},
    "delete_member_rate": {},
    "list_invites": {},
    "create_invite": {"json": INVITE},
    "create_invites": {"json": INVITE | {"count": 2}},
    "create_member_invite": {},
    "revoke_invite": {},
    "list_kiosks": {},
    "enrol_kiosk": {"json": {"name": "Back door"}},
    "revoke_kiosk": {},
    "approve_timesheets": {
        "json": WEEK_START | {"timesheets": [{"memberId": "$member_id", "hours": 8}]}
    },
    "reopen_timesheet": {"json": WEEK_START | {"memberId": "$member_id"}},
    "get_planned_cost": {"params": ROSTER_WEEK},
    "list_checklist_presets": {},
    "create_checklist_template": {"json": TEMPLATE},
    "update_checklist_template": {"json": TEMPLATE},
    "list_checklist_readings": {"path": {"item_id": "$checklist_item_id"}, "params": WEEK},
    "list_checklist_history": {"params": HISTORY_WEEK},
    "get_checklist_history_totals": {"params": HISTORY_WEEK},
    "export_inspection_pdf": {"params": HISTORY_WEEK},
    "export_inspection_csv": {"params": HISTORY_WEEK},
    "create_sop": {"json": SOP},
    "update_sop": {"json": SOP},
    "set_sop_archived": {"json": {"archived": True}},
    "list_sop_readers": {},
    "create_item": {"json": {"name": "Rice", "unit": "kg", "costPerUnit": 1, "par": 1}},
    "update_item": {"json": {"par": 2}},
    "import_items": {"files": {"file": ("items.csv", CATALOGUE.encode())}},
    "import_pasted_items": {"json": {"text": CATALOGUE}},
    "export_items": {},
    "decide_waste_request": {
        "path": {"request_id": "$waste_above_stock_request_id"},
        "json": DECISION,
    },
}

OWNER_PROOF = {"password": "owner-password"}
OWNER_REQUESTS = {
    "transfer_ownership": {"json": OWNER_PROOF | {"memberId": "$member_id"}},
    "export_venue": {},
    "delete_venue": {"json": OWNER_PROOF},
}

REQUESTS_BY_ROLE = {
    "staff": STAFF_REQUESTS,
    "supervisor": SUPERVISOR_REQUESTS,
    "manager": MANAGER_REQUESTS,
    "owner": OWNER_REQUESTS,
}
VENUE_REQUESTS = STAFF_REQUESTS | SUPERVISOR_REQUESTS | MANAGER_REQUESTS | OWNER_REQUESTS
ALL_REQUESTS = PUBLIC_REQUESTS | ACCOUNT_REQUESTS | KIOSK_REQUESTS | PIN_REQUESTS | VENUE_REQUESTS
