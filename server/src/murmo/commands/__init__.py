"""The subcommands of `murmo`."""
