DROP TABLE notifications, push_tokens;
